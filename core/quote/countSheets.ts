// A second packer, deliberately separate from the optimizer's search. A quote's total is part of
// the design that a client approves, so the same parts must give the same count on every device,
// on the server and in every release. The optimizer's count changes as its search improves, and
// depends on its time limit and on the engine's `Math.pow`. Only its input handling is shared.
//
// Never improve the counts here: that would change approved totals. The tests record them.

import {
  createProblem,
  validateLayoutInput,
  type LayoutInput,
  type PanelType,
  type Problem,
  type Size,
} from '../optimizer';

interface Offcut extends Size {
  area: number;
}

type SizeMeasure = (size: Size) => number;
/** The two rectangles left when `panel` is cut from a corner of `space`. The last is used first. */
type SplitRule = (space: Size, panel: Size) => [Size, Size];

const getArea: SizeMeasure = ({ sizeX, sizeY }) => sizeX * sizeY;

const splitByRip: SplitRule = (space, panel) => [
  { sizeX: space.sizeX, sizeY: space.sizeY - panel.sizeY },
  { sizeX: space.sizeX - panel.sizeX, sizeY: panel.sizeY },
];

const splitByCrosscut: SplitRule = (space, panel) => [
  { sizeX: space.sizeX - panel.sizeX, sizeY: space.sizeY },
  { sizeX: panel.sizeX, sizeY: space.sizeY - panel.sizeY },
];

function getLargestArea(sizes: [Size, Size]): number {
  return Math.max(getArea(sizes[0]), getArea(sizes[1]));
}

const splitForLargestOffcut: SplitRule = (space, panel) => {
  const ripped = splitByRip(space, panel);
  const crosscut = splitByCrosscut(space, panel);
  return getLargestArea(ripped) >= getLargestArea(crosscut) ? ripped : crosscut;
};

const SORT_MEASURES: SizeMeasure[] = [getArea, ({ sizeX }) => sizeX, ({ sizeY }) => sizeY];
const SPLIT_RULES = [splitByRip, splitByCrosscut, splitForLargestOffcut];

/** The orientation in which `space` holds the most panels, or undefined if it holds none. */
function findOrientation({ orientations }: PanelType, space: Size): Size | undefined {
  let bestOrientation: Size | undefined;
  let bestCount = 0;
  for (const size of orientations) {
    const count = Math.floor(space.sizeX / size.sizeX) * Math.floor(space.sizeY / size.sizeY);
    if (count > bestCount) {
      bestOrientation = size;
      bestCount = count;
    }
  }
  return bestOrientation;
}

/** Largest first. */
function compareSizes(a: Size, b: Size, measureSize: SizeMeasure): number {
  return measureSize(b) - measureSize(a) || b.sizeX - a.sizeX || b.sizeY - a.sizeY;
}

/** Binary search in `offcuts`, which are sorted by area and then by `sizeX`. */
function findInsertionIndex(offcuts: readonly Offcut[], area: number, sizeX: number): number {
  let start = 0;
  let end = offcuts.length;
  while (start < end) {
    const middle = (start + end) >> 1;
    const offcut = offcuts[middle];
    if (offcut && (offcut.area === area ? offcut.sizeX < sizeX : offcut.area < area)) {
      start = middle + 1;
    } else {
      end = middle;
    }
  }
  return start;
}

/** Drops a space that is narrower than every panel. */
function insertOffcut(offcuts: Offcut[], { sizeX, sizeY }: Size, minPanelSize: Size): void {
  if (sizeX < minPanelSize.sizeX || sizeY < minPanelSize.sizeY) return;
  const area = sizeX * sizeY;
  offcuts.splice(findInsertionIndex(offcuts, area, sizeX), 0, { sizeX, sizeY, area });
}

/** Removes and returns the smallest of `offcuts` that holds a panel of this type, if any does. */
function removeSmallestOffcut(offcuts: Offcut[], { orientations }: PanelType): Size | undefined {
  const [panel, rotatedPanel = panel] = orientations;
  if (!panel || !rotatedPanel) return undefined;
  let index = findInsertionIndex(offcuts, getArea(panel), 0);
  for (let offcut = offcuts[index]; offcut; offcut = offcuts[++index]) {
    const { sizeX, sizeY } = offcut;
    if (
      (sizeX >= panel.sizeX && sizeY >= panel.sizeY) ||
      (sizeX >= rotatedPanel.sizeX && sizeY >= rotatedPanel.sizeY)
    ) {
      return offcuts.splice(index, 1)[0];
    }
  }
  return undefined;
}

/**
 * Cuts each panel beside the previous one of its type, or else from the smallest offcut that holds
 * it, or else from a new sheet. Returns the sheet count, and stops early at `maxSheetCount`.
 */
function packPanels(
  { panelTypes, usableSize, minPanelSize }: Problem,
  splitSpace: SplitRule,
  maxSheetCount: number,
): number {
  let sheetCount = 0;
  const offcuts: Offcut[] = [];
  for (const panelType of panelTypes) {
    const adjacentSpaces: Size[] = [];
    let remainingCount = panelType.parts.length;
    while (remainingCount > 0) {
      const space = adjacentSpaces.pop() ?? removeSmallestOffcut(offcuts, panelType) ?? usableSize;
      if (space === usableSize) sheetCount++;
      if (sheetCount === maxSheetCount) return sheetCount;

      const panel = findOrientation(panelType, space);
      if (panel) {
        adjacentSpaces.push(...splitSpace(space, panel));
        remainingCount--;
      } else {
        insertOffcut(offcuts, space, minPanelSize);
      }
    }
    for (const space of adjacentSpaces) insertOffcut(offcuts, space, minPanelSize);
  }
  return sheetCount;
}

/** A number of sheets that the parts can be cut from, or null if they cannot be laid out. */
export function countSheets(input: LayoutInput): number | null {
  if (validateLayoutInput(input).length > 0) return null;
  const problem = createProblem(input);
  const sizedTypes = problem.panelTypes.map((panelType) => ({
    panelType,
    size: findOrientation(panelType, problem.usableSize) ?? problem.usableSize,
  }));

  let bestCount = Infinity;
  for (const measureSize of SORT_MEASURES) {
    const panelTypes = [...sizedTypes]
      .sort((a, b) => compareSizes(a.size, b.size, measureSize))
      .map(({ panelType }) => panelType);
    for (const splitSpace of SPLIT_RULES) {
      bestCount = packPanels({ ...problem, panelTypes }, splitSpace, bestCount);
    }
  }
  return bestCount;
}
