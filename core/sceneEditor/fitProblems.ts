import type { ProjectContent, SceneItem } from '../types';
import { MAX_FILLER_WIDTH_MM } from './fittedComponents';
import { measureGaps } from './gaps';
import { areLengthsEqual, getItemRegion } from './itemBox';
import { findOverlappingIds } from './overlaps';
import { getSurroundings } from './placement';
import { coversItem, findRun } from './runs';

const PROBLEM_TEXTS = {
  overlaps: 'overlaps another item or a wall',
  detached: 'is not on a cabinet',
  notFlush: 'is not flush with the top and front of a cabinet',
  leavesGap: 'leaves a gap',
};

/** A sign that an item, as it would be cut, does not fit the room. It never blocks. */
export interface FitProblem {
  item: SceneItem;
  code: keyof typeof PROBLEM_TEXTS;
}

function isFlushWithNeighbor(content: ProjectContent, panel: SceneItem): boolean {
  const { y, z } = getItemRegion(content, panel, panel.rotationY);
  const run = findRun(content, panel);
  const index = run.findIndex(({ item }) => item === panel);
  return [run[index - 1], run[index + 1]].some(
    (neighbor) =>
      neighbor &&
      areLengthsEqual(neighbor.region.y.end, y.end) &&
      areLengthsEqual(neighbor.region.z.end, z.end),
  );
}

function leavesGap(content: ProjectContent, filler: SceneItem): boolean {
  const { rotationY } = filler;
  const region = getItemRegion(content, filler, rotationY);
  const { beforeMm, afterMm } = measureGaps(
    region,
    'x',
    getSurroundings(content, filler, rotationY),
  );
  const gapsMm = [beforeMm, afterMm].filter((gapMm) => !areLengthsEqual(gapMm, 0));
  // One wide gap is the open end of a run.
  return gapsMm.length === 2 || gapsMm.some((gapMm) => gapMm <= MAX_FILLER_WIDTH_MM);
}

function findComponentProblem(content: ProjectContent, item: SceneItem): FitProblem['code'] | null {
  switch (item.componentKind) {
    case 'worktop':
    case 'plinth':
      return content.items.some((other) => other !== item && coversItem(content, item, other))
        ? null
        : 'detached';
    case 'endPanel':
      return isFlushWithNeighbor(content, item) ? null : 'notFlush';
    case 'filler':
      return leavesGap(content, item) ? 'leavesGap' : null;
    default:
      return null;
  }
}

export function findFitProblems(content: ProjectContent): FitProblem[] {
  const overlappingIds = new Set(findOverlappingIds(content));
  return content.items.flatMap((item) => {
    const code = overlappingIds.has(item.id) ? 'overlaps' : findComponentProblem(content, item);
    return code ? [{ item, code }] : [];
  });
}

export function describeFitProblem({ item, code }: FitProblem): string {
  return `${item.name} ${PROBLEM_TEXTS[code]}.`;
}
