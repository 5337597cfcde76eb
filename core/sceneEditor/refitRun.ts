import isEqual from 'lodash/isEqual';

import { isShorter } from '../construction';
import type { Interval, Region } from '../geometry';
import { MAX_ITEM_COUNT } from '../project';
import type { ProjectContent, SceneItem } from '../types';
import { fitPlinth, fitWorktop } from './fittedComponents';
import { appendJoinedPieces, createPieceId, setBoxRegion } from './fittedPieces';
import {
  areIntervalsOverlapping,
  areLengthsEqual,
  getItemBox,
  getItemRegion,
  mapAxes,
} from './itemBox';
import { findItem, removeItems } from './itemEdits';
import { coversItem, findRun, getRunInterval, spansRun, splitAtJoints } from './runs';

/** An edit of one item. */
interface ItemChange {
  before: ProjectContent;
  after: ProjectContent;
  itemId: string;
}

/** The region, before any splitting, that a new piece like `piece` would get at `cabinet`. */
function getFittedRegion(content: ProjectContent, cabinet: SceneItem, piece: SceneItem) {
  if (!piece.customBox) return null;
  const fitPiece = piece.componentKind === 'worktop' ? fitWorktop : fitPlinth;
  const system = content.settings.construction.measurementSystem;
  const [first, ...others] = fitPiece({ content, cabinet, defaultBox: piece.customBox, system });
  if (!first) return null;
  return { ...first, x: { start: first.x.start, end: (others.at(-1) ?? first).x.end } };
}

/** The region of `source`, extended along x over the other `pieces` of the run at `runRegion`. */
function getActualRegion(
  content: ProjectContent,
  source: SceneItem,
  pieces: readonly SceneItem[],
  runRegion: Region,
): Region {
  const members = pieces
    .filter(({ rotationY }) => rotationY === source.rotationY)
    .map((item) => ({ item, region: getItemRegion(content, item, item.rotationY) }))
    .filter(
      ({ item, region }) =>
        item === source ||
        (areIntervalsOverlapping(region.x, runRegion.x) &&
          areIntervalsOverlapping(region.z, runRegion.z)),
    );
  return { ...getItemRegion(content, source, source.rotationY), x: getRunInterval(members, 'x') };
}

/** An end that the edit does not affect stays where the maker put it. */
function keepUnaffectedEnds(oldFit: Interval, newFit: Interval, actual: Interval): Interval {
  return {
    start: areLengthsEqual(oldFit.start, newFit.start) ? actual.start : newFit.start,
    end: areLengthsEqual(oldFit.end, newFit.end) ? actual.end : newFit.end,
  };
}

function mergeRegions(oldFit: Region, newFit: Region, actual: Region): Region {
  return mapAxes((axis) => {
    const interval = keepUnaffectedEnds(oldFit[axis], newFit[axis], actual[axis]);
    return isShorter(interval.start, interval.end) ? interval : newFit[axis];
  });
}

/** The old state of the item and of its neighbours before and after the edit. The item is last. */
function listAffectedItems({ before, after, itemId }: ItemChange): SceneItem[] {
  const neighborIds = [before, after]
    .flatMap((content) => {
      const item = findItem(content, itemId);
      return item ? findRun(content, item) : [];
    })
    .map(({ item }) => item.id)
    .filter((id) => id !== itemId);
  return [...new Set(neighborIds), itemId].flatMap((id) => findItem(before, id) ?? []);
}

/** Replaces `oldPieces` by pieces that fit each of `oldCabinets` as it stands after the edit. */
function refitPieces(
  { before, after }: ItemChange,
  oldPieces: readonly SceneItem[],
  oldCabinets: readonly SceneItem[],
): ProjectContent {
  const oldContent = removeItems(before, oldPieces);
  let content = removeItems(after, oldPieces);
  for (const oldCabinet of oldCabinets) {
    const cabinet = findItem(content, oldCabinet.id);
    const source = oldPieces.find((piece) => coversItem(before, piece, oldCabinet));
    const newFit = cabinet && source && getFittedRegion(content, cabinet, source);
    if (!newFit) continue;

    const oldFit = getFittedRegion(oldContent, oldCabinet, source);
    const region = oldFit
      ? mergeRegions(oldFit, newFit, getActualRegion(before, source, oldPieces, oldFit))
      : newFit;
    const intervals =
      source.componentKind === 'plinth'
        ? splitAtJoints(region.x, findRun(content, cabinet))
        : [region.x];
    for (const x of intervals) {
      const unusedPiece = [source, ...oldPieces].find(({ id }) => !findItem(content, id));
      const { id, name } = unusedPiece ?? { ...source, id: createPieceId(content.items, source) };
      const piece = setBoxRegion({ ...source, id, name }, { ...region, x }, cabinet.rotationY);
      content = appendJoinedPieces(content, [piece]);
    }
  }
  return content;
}

/** Items keep their order in `reference`, which decides their codes in the cut list. */
function restoreItemOrder(content: ProjectContent, reference: ProjectContent): ProjectContent {
  const indexesById = new Map(reference.items.map(({ id }, index) => [id, index]));
  const getIndex = ({ id }: SceneItem) => indexesById.get(id) ?? indexesById.size;
  return { ...content, items: [...content.items].sort((a, b) => getIndex(a) - getIndex(b)) };
}

function affectsRun({ before, after, itemId }: ItemChange): boolean {
  const oldItem = findItem(before, itemId);
  const newItem = findItem(after, itemId);
  if ([oldItem, newItem].some((item) => item && spansRun(item))) return false;
  if (!oldItem || !newItem) return true;
  return !isEqual(getItemBox(before, oldItem), getItemBox(after, newItem));
}

/**
 * `after`, with worktops and plinths fitted again to the runs that the item has left or joined.
 * They grow, shrink, divide at a gap and merge when it closes.
 */
export function refitRun(change: ItemChange): ProjectContent {
  const { before, after } = change;
  if (!before.items.some(spansRun) || !affectsRun(change)) return after;

  const affectedItems = listAffectedItems(change);
  let content = after;
  for (const kind of ['worktop', 'plinth']) {
    const pieces = before.items.filter(
      (piece) =>
        piece.componentKind === kind &&
        affectedItems.some((item) => coversItem(before, piece, item)),
    );
    // A piece that the maker extended across a gap also covers cabinets of another run.
    const cabinets = [...new Set([...affectedItems, ...before.items])].filter(
      ({ templateId }) => templateId !== null,
    );
    content = refitPieces({ ...change, after: content }, pieces, cabinets);
  }
  return content.items.length > MAX_ITEM_COUNT ? after : restoreItemOrder(content, after);
}
