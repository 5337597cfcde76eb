import { createCutSequence } from './cutSequence';
import type { Solution } from './cutTree';
import type { PanelType, Problem } from './problem';
import { selectSawingPlan } from './sawingCost';
import type { Steps } from './search';
import { sumBy } from './sumBy';
import type { Layout, LayoutInput, LayoutPart, LayoutSheet, Placement } from './types';

const SHEETS_PER_STEP = 4;

/** Converts the search's trees into the public result. */
export function* createLayout(
  problem: Problem,
  solution: Solution,
  lowerBound: number,
): Steps<Layout> {
  const placedCounts = new Map<PanelType, number>();
  function takePart(panelType: PanelType): LayoutPart {
    const index = placedCounts.get(panelType) ?? 0;
    const part = panelType.parts[index];
    if (!part) throw new RangeError(`solution has more than ${index} panels of one type`);
    placedCounts.set(panelType, index + 1);
    return part;
  }

  const sheets: LayoutSheet[] = [];
  const placements: Placement[] = [];
  for (const root of [...solution].sort((a, b) => b.panelArea - a.panelArea)) {
    const sequence = createCutSequence({
      problem,
      root,
      firstAxis: selectSawingPlan(root, problem).firstAxis,
      sheetIndex: sheets.length,
      firstPlacementIndex: placements.length,
      takePart,
    });
    sheets.push(sequence.sheet);
    placements.push(...sequence.placements);
    if (sheets.length % SHEETS_PER_STEP === 0) yield;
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
