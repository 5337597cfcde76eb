import {
  CORNER_POST_WIDTH_MM,
  getDoorCount,
  isShorter,
  MIN_DOOR_HEIGHT_MM,
  MIN_DOOR_WIDTH_MM,
} from '../../construction';
import {
  createIntervalAround,
  createIntervalTo,
  divideInterval,
  getIntervalSize,
  getMidpoint,
  type Interval,
} from '../../geometry';
import { normalizeMm } from '../../units';
import type { DoorName, HorizontalSide } from '../structure';
import { fitFront } from './frontLayout';
import type { BayLayout, DoorLayout, PlanLayout, SectionLayout } from './types';

/** The part of a bay's height that one door, or one pair, closes. */
interface Doorway {
  name: DoorName;
  bay: BayLayout;
  coverY: Interval;
}

function getDoorways(sections: readonly SectionLayout[]): Doorway[] {
  const doorways: Doorway[] = [];
  let current: Doorway | null = null;
  for (const { declaration, bay, cover } of sections) {
    if (!declaration.door) {
      current = null;
    } else if (current !== null && current.name === declaration.door) {
      current.coverY.end = cover.end;
    } else {
      current = { name: declaration.door, bay, coverY: { ...cover } };
      doorways.push(current);
    }
  }
  return doorways;
}

function layOutDoor(
  layout: PlanLayout,
  { name, bay, coverY }: Doorway,
  coverX: Interval,
  hingeSide: HorizontalSide,
): void {
  const x = fitFront(layout, coverX);
  const y = fitFront(layout, coverY);
  if (isShorter(getIntervalSize(x), MIN_DOOR_WIDTH_MM)) layout.violations.push('doorTooNarrow');
  if (isShorter(getIntervalSize(y), MIN_DOOR_HEIGHT_MM)) layout.violations.push('doorTooLow');
  const overlayMm = hingeSide === 'left' ? bay.opening.start - x.start : x.end - bay.opening.end;
  const region = { x, y, z: layout.carcass.frontZ };
  layout.doors.push({ name, bay, region, hingeSide, overlayMm });
}

/** Assumes a neighbour of the same depth. The door hangs on the side away from the corner. */
function layOutBlindCorner(layout: PlanLayout, doorway: Doorway, blindSide: HorizontalSide): void {
  const { params, carcass, system } = layout;
  const { cover } = doorway.bay;
  const postWidthMm = CORNER_POST_WIDTH_MM[system];
  const blindWidthMm = params.depthMm + params.thicknessMm + postWidthMm;
  const isBlindLeft = blindSide === 'left';
  const jointMm = isBlindLeft ? cover.start + blindWidthMm : cover.end - blindWidthMm;
  const left = { start: cover.start, end: jointMm };
  const right = { start: jointMm, end: cover.end };

  layOutDoor(layout, doorway, isBlindLeft ? right : left, isBlindLeft ? 'right' : 'left');
  layout.blindCorner = {
    panel: {
      x: fitFront(layout, isBlindLeft ? left : right),
      y: fitFront(layout, doorway.coverY),
      z: carcass.frontZ,
    },
    post: {
      x: createIntervalAround(jointMm, postWidthMm),
      y: carcass.inner.y,
      z: createIntervalTo(carcass.inner.z.end, params.thicknessMm),
    },
  };
}

export function layOutDoors(layout: PlanLayout, sections: readonly SectionLayout[]): void {
  for (const doorway of getDoorways(sections)) {
    const { cover, declaration } = doorway.bay;
    if (declaration.blindSide) {
      layOutBlindCorner(layout, doorway, declaration.blindSide);
    } else if (getDoorCount(getIntervalSize(cover), layout.settings.frontGapMm) === 2) {
      divideInterval(cover, 2).forEach((half, index) => {
        layOutDoor(layout, doorway, half, index === 0 ? 'left' : 'right');
      });
    } else {
      const isRightOfCenter = isShorter(layout.params.widthMm / 2, getMidpoint(cover));
      layOutDoor(layout, doorway, cover, isRightOfCenter ? 'right' : 'left');
    }
  }
}

/** The shelves that the door's hinges must clear, each measured down from the door's top. */
export function listShelvesBehindDoor(layout: PlanLayout, { bay, region }: DoorLayout): Interval[] {
  return layout.shelfStacks
    .filter((stack) => stack.bay === bay)
    .flatMap((stack) => stack.undersidesMm)
    .filter((undersideMm) => region.y.start < undersideMm && undersideMm < region.y.end)
    .map((undersideMm) =>
      createIntervalTo(normalizeMm(region.y.end - undersideMm), layout.params.thicknessMm),
    );
}
