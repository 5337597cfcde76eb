import { isShorter } from '../construction';
import { createIntervalAround, getMidpoint, type Interval, type Region } from '../geometry';
import type { ProjectContent, SceneItem } from '../types';
import { areLengthsEqual, areRegionsFacing, containsInterval, getItemRegion } from './itemBox';

/** Makes a worktop that rests on a cabinet count as facing it. */
export const CONTACT_MARGIN_MM = 1;

/** The length of a 96 in sheet, the shorter of the two standard ones, without its trim. */
const MAX_PLINTH_LENGTH_MM = 2413;

/** An item with its region in the frame of its run. */
export interface RunMember {
  item: SceneItem;
  region: Region;
}

/** Worktops and plinths lie along a run and are not members of it. */
export function spansRun({ componentKind }: SceneItem): boolean {
  return componentKind === 'worktop' || componentKind === 'plinth';
}

/** Whether the worktop or plinth `piece` touches `item` and passes its middle. */
export function coversItem(content: ProjectContent, piece: SceneItem, item: SceneItem): boolean {
  if (piece.rotationY !== item.rotationY) return false;
  const cover = getItemRegion(content, piece, item.rotationY);
  const region = getItemRegion(content, item, item.rotationY);
  return (
    areRegionsFacing(cover, region, 'x', CONTACT_MARGIN_MM) &&
    containsInterval(cover.x, createIntervalAround(getMidpoint(region.x), 0))
  );
}

/** `item` and those that stand side by side with it and face the same way, from left to right. */
export function findRun(
  content: ProjectContent,
  item: SceneItem,
  isEligible: (member: RunMember) => boolean = () => true,
): RunMember[] {
  const createMember = (member: SceneItem) => ({
    item: member,
    region: getItemRegion(content, member, item.rotationY),
  });
  const candidates = new Set(
    content.items
      .filter((other) => other.id !== item.id && other.rotationY === item.rotationY)
      .filter((other) => !spansRun(other))
      .map(createMember)
      .filter(isEligible),
  );
  const first = createMember(item);

  function findNeighbors(member: RunMember, side: 'start' | 'end'): RunMember[] {
    const oppositeSide = side === 'start' ? 'end' : 'start';
    const neighbor = [...candidates].find(
      ({ region }) =>
        areLengthsEqual(region.x[oppositeSide], member.region.x[side]) &&
        areRegionsFacing(region, first.region, 'x'),
    );
    if (!neighbor) return [];
    candidates.delete(neighbor);
    return [neighbor, ...findNeighbors(neighbor, side)];
  }
  return [...findNeighbors(first, 'start').reverse(), first, ...findNeighbors(first, 'end')];
}

export function getRunInterval(members: readonly RunMember[], axis: keyof Region) {
  return {
    start: Math.min(...members.map(({ region }) => region[axis].start)),
    end: Math.max(...members.map(({ region }) => region[axis].end)),
  };
}

/** Divides a plinth at the joints of its run into the fewest pieces that each fit a sheet. */
export function splitAtJoints(plinth: Interval, run: readonly RunMember[]): Interval[] {
  const jointsMm = run
    .map(({ region }) => region.x.end)
    .filter((jointMm) => isShorter(plinth.start, jointMm) && isShorter(jointMm, plinth.end));
  const pieces: Interval[] = [];
  for (const end of [...jointsMm, plinth.end]) {
    const last = pieces.at(-1);
    if (last && !isShorter(MAX_PLINTH_LENGTH_MM, end - last.start)) last.end = end;
    else pieces.push({ start: last?.end ?? plinth.start, end });
  }
  return pieces;
}
