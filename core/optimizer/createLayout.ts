import { createCutSequence } from './cutSequence';
import { listPanels } from './cutTree';
import type { PackedSheet } from './packedSheet';
import type { Problem } from './problem';
import { sumBy } from './sumBy';
import type { Layout, LayoutInput, LayoutSheet, Placement } from './types';

/** Converts the search's trees into the public result. */
export function createLayout(
  problem: Problem,
  packedSheets: readonly PackedSheet[],
  lowerBound: number,
): Layout {
  const fullestFirst = packedSheets
    .map(({ root }) => ({ root, area: sumBy(listPanels(root), (panel) => panel.area) }))
    .sort((a, b) => b.area - a.area);

  const sheets: LayoutSheet[] = [];
  const placements: Placement[] = [];
  for (const { root } of fullestFirst) {
    const sequence = createCutSequence({
      problem,
      root,
      firstAxis: root.axis ?? 'y',
      sheetIndex: sheets.length,
      firstPlacementIndex: placements.length,
    });
    sheets.push(sequence.sheet);
    placements.push(...sequence.placements);
  }

  const sheetCount = sheets.length;
  const wastePct = getWastePct(problem.input, sheetCount);
  return { sheetCount, lowerBound, wastePct, placements, sheets };
}

function getWastePct(input: LayoutInput, sheetCount: number): number {
  if (sheetCount === 0) return 0;
  const partArea = sumBy(input.parts, (part) => part.lengthMm * part.widthMm * part.qty);
  const sheetArea = sheetCount * input.sheetLengthMm * input.sheetWidthMm;
  return Math.max(0, 100 * (1 - partArea / sheetArea));
}
