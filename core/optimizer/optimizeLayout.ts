import { createLayout } from './createLayout';
import { createPanelNode } from './cutTree';
import { computeLowerBound } from './lowerBound';
import { createPackedSheet, fillRectangle, type PackedSheet } from './packedSheet';
import { createProblem } from './problem';
import type { Layout, LayoutInput, SearchOptions } from './types';
import { assertValidLayoutInput } from './validateLayoutInput';

export async function optimizeLayout(request: LayoutInput & SearchOptions): Promise<Layout> {
  const layout = createQuickLayout(request);
  request.onProgress?.({ layout, fraction: 1 });
  return layout;
}

export function createQuickLayout(input: LayoutInput): Layout {
  assertValidLayoutInput(input);
  const problem = createProblem(input);
  const sheets: PackedSheet[] = [];
  for (const panel of [...problem.panels].sort((a, b) => b.area - a.area)) {
    let best;
    for (const [index, sheet] of sheets.entries()) {
      for (const rectangle of sheet.freeRectangles) {
        for (const size of panel.orientations) {
          const score = Math.min(rectangle.sizeX - size.sizeX, rectangle.sizeY - size.sizeY);
          if (score >= 0 && (!best || score < best.score)) best = { index, rectangle, size, score };
        }
      }
    }
    const size = best?.size ?? panel.orientations[0];
    if (!size) throw new Error(`part ${panel.part.id} has no orientation`);
    const node = createPanelNode(panel, size);
    const root = best ? fillRectangle(best.rectangle, node) : node;
    sheets[best?.index ?? sheets.length] = createPackedSheet(root, problem, 3);
  }
  return createLayout(problem, sheets, computeLowerBound(problem));
}

export function getSheetLowerBound(input: LayoutInput): number {
  assertValidLayoutInput(input);
  return computeLowerBound(createProblem(input));
}
