import { isShorter } from '../construction';
import { getIntervalSize } from '../geometry';
import { MAX_ITEM_COUNT } from '../project';
import type { ProjectContent, SceneItem } from '../types';
import { createPieceId, moveBoxEnds } from './fittedPieces';
import { measureGaps } from './gaps';
import {
  areIntervalsOverlapping,
  areLengthsEqual,
  areRegionsFacing,
  getItemBox,
  getItemRegion,
  translateItem,
} from './itemBox';
import { appendItems, findItem, removeItems, replaceItems } from './itemEdits';
import { getSurroundings } from './placement';
import { refitRun } from './refitRun';
import {
  CONTACT_MARGIN_MM,
  findRun,
  getRunInterval,
  spansRun,
  splitAtJoints,
  type RunMember,
} from './runs';

/** Replaces a plinth that no longer fits a sheet by pieces that do. */
function splitPlinth(content: ProjectContent, plinth: SceneItem, run: readonly RunMember[]) {
  const { x } = getItemRegion(content, plinth, plinth.rotationY);
  const [first, ...others] = splitAtJoints(x, run).map(({ start, end }) =>
    moveBoxEnds(plinth, start - x.start, end - x.end),
  );
  if (!first || content.items.length + others.length > MAX_ITEM_COUNT) return content;
  return others.reduce(
    (current, piece) =>
      appendItems(current, [{ ...piece, id: createPieceId(current.items, piece) }]),
    replaceItems(content, [first]),
  );
}

/** A filler of `run` that is still at least as wide as it is thick after `item` has grown. */
function findAbsorbingFiller(run: readonly RunMember[], item: SceneItem, growthMm: number) {
  return run.find(
    (member) =>
      member.item !== item &&
      member.item.componentKind === 'filler' &&
      !isShorter(getIntervalSize(member.region.x) - growthMm, getIntervalSize(member.region.z)),
  );
}

function reflowRun(content: ProjectContent, item: SceneItem, resized: SceneItem, growthMm: number) {
  const frameDeg = item.rotationY;
  const region = getItemRegion(content, item, frameDeg);
  const run = findRun(content, item);
  const runRegion = { ...region, x: getRunInterval(run, 'x') };
  const gaps = measureGaps(runRegion, 'x', getSurroundings(content, item, frameDeg));
  const isLeftFixed = areLengthsEqual(gaps.beforeMm, 0);
  const isRightFixed = areLengthsEqual(gaps.afterMm, 0);
  const filler = isLeftFixed && isRightFixed ? findAbsorbingFiller(run, item, growthMm) : undefined;
  const growsLeft = filler ? filler.region.x.start < region.x.start : isRightFixed && !isLeftFixed;

  /** Everything moves from the item's growing end up to the filler's far end, if there is one. */
  function getOffsetMm(x: number): number {
    const { start = -Infinity, end = Infinity } = filler?.region.x ?? {};
    if (growsLeft) return isShorter(start, x) && !isShorter(region.x.start, x) ? -growthMm : 0;
    return isShorter(x, end) && !isShorter(x, region.x.end) ? growthMm : 0;
  }

  const members = run.map((member) => {
    const { start, end } = member.region.x;
    if (member === filler) return moveBoxEnds(member.item, getOffsetMm(start), getOffsetMm(end));
    return translateItem(
      member.item === item ? resized : member.item,
      { x: getOffsetMm(start) },
      frameDeg,
    );
  });
  const spanningItems = content.items.flatMap((other) => {
    if (!spansRun(other) || other.rotationY !== frameDeg) return [];
    const span = getItemRegion(content, other, frameDeg);
    const isOnRun =
      areRegionsFacing(span, runRegion, 'x', CONTACT_MARGIN_MM) &&
      areIntervalsOverlapping(span.x, runRegion.x);
    return isOnRun ? moveBoxEnds(other, getOffsetMm(span.x.start), getOffsetMm(span.x.end)) : [];
  });
  const newRun = members.map((member) => ({
    item: member,
    region: getItemRegion(content, member, frameDeg),
  }));
  return spanningItems
    .filter(({ componentKind }) => componentKind === 'plinth')
    .reduce(
      (current, plinth) => splitPlinth(current, plinth, newRun),
      replaceItems(content, [...members, ...spanningItems]),
    );
}

/**
 * Applies `update` to one item. When its width changes, its run stays closed: the neighbours on its
 * right move, or those on its left if only the run's right end is against something. If both ends are, a
 * filler absorbs the difference. Worktops and plinths follow every change.
 */
export function updateItem(
  content: ProjectContent,
  itemId: string,
  update: (item: SceneItem) => SceneItem,
): ProjectContent {
  const item = findItem(content, itemId);
  if (!item) return content;
  const updated = update(item);
  const getWidthMm = (subject: SceneItem) =>
    subject.params.widthMm ?? getItemBox(content, subject).size.x;
  const growthMm = getWidthMm(updated) - getWidthMm(item);
  const affectsRun = growthMm !== 0 && content.items.length > 1 && !spansRun(item);
  return affectsRun
    ? reflowRun(content, item, updated, growthMm)
    : refitRun({ before: content, after: replaceItems(content, [updated]), itemId });
}

export function deleteItem(content: ProjectContent, itemId: string): ProjectContent {
  const item = findItem(content, itemId);
  return item
    ? refitRun({ before: content, after: removeItems(content, [item]), itemId })
    : content;
}
