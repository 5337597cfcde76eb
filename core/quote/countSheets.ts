import {
  createProblem,
  validateLayoutInput,
  type LayoutInput,
  type PanelType,
  type Problem,
  type Size,
} from '../optimizer';

type SizeMeasure = (size: Size) => number;
/** The two rectangles left when `panel` is cut from a corner of `space`. The last is used first. */
type SplitRule = (space: Size, panel: Size) => Size[];

const getArea: SizeMeasure = ({ sizeX, sizeY }) => sizeX * sizeY;

const splitByRip: SplitRule = (space, panel) => [
  { sizeX: space.sizeX, sizeY: space.sizeY - panel.sizeY },
  { sizeX: space.sizeX - panel.sizeX, sizeY: panel.sizeY },
];

const splitByCrosscut: SplitRule = (space, panel) => [
  { sizeX: space.sizeX - panel.sizeX, sizeY: space.sizeY },
  { sizeX: panel.sizeX, sizeY: space.sizeY - panel.sizeY },
];

const splitForLargestOffcut: SplitRule = (space, panel) => {
  const getLargestArea = (sizes: Size[]) => Math.max(...sizes.map(getArea));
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

/** Cuts each panel from the smallest offcut that holds it, or else from a new sheet. */
function packPanels(
  { panelTypes, usableSize, minPanelSize }: Problem,
  splitSpace: SplitRule,
): number {
  let sheetCount = 0;
  let offcuts: Size[] = [];
  for (const panelType of panelTypes) {
    const minSizeX = Math.min(...panelType.orientations.map(({ sizeX }) => sizeX));
    const minSizeY = Math.min(...panelType.orientations.map(({ sizeY }) => sizeY));
    const candidates: Size[] = [];
    const smallerOffcuts: Size[] = [];
    for (const offcut of offcuts) {
      const { sizeX, sizeY } = offcut;
      if (sizeX >= minSizeX && sizeY >= minSizeY) candidates.push(offcut);
      else if (sizeX >= minPanelSize.sizeX && sizeY >= minPanelSize.sizeY)
        smallerOffcuts.push(offcut);
    }
    candidates.sort((a, b) => compareSizes(a, b, getArea));

    let remainingCount = panelType.parts.length;
    while (remainingCount > 0) {
      if (candidates.length === 0) sheetCount++;
      const space = candidates.pop() ?? usableSize;
      const panel = findOrientation(panelType, space);
      if (panel) {
        candidates.push(...splitSpace(space, panel));
        remainingCount--;
      } else {
        smallerOffcuts.push(space);
      }
    }
    offcuts = smallerOffcuts.concat(candidates);
  }
  return sheetCount;
}

/**
 * A number of sheets that the parts can be cut from, or null if they cannot be laid out.
 *
 * It does not call the optimizer, whose result changes as its search improves and depends on each
 * engine's `Math.pow`. The app and the server must count alike, also across releases: a change to
 * this function changes totals that clients have approved.
 */
export function countSheets(input: LayoutInput): number | null {
  if (validateLayoutInput(input).length > 0) return null;
  const problem = createProblem(input);
  const { usableSize } = problem;
  const getSize = (panelType: PanelType) => findOrientation(panelType, usableSize) ?? usableSize;
  const sheetCounts = SORT_MEASURES.flatMap((measureSize) => {
    const panelTypes = [...problem.panelTypes].sort((a, b) =>
      compareSizes(getSize(a), getSize(b), measureSize),
    );
    return SPLIT_RULES.map((splitSpace) => packPanels({ ...problem, panelTypes }, splitSpace));
  });
  return Math.min(...sheetCounts);
}
