import {
  createBox,
  DOWN,
  encloseBoxes,
  FRONT,
  getSize,
  getSlab,
  intersects,
  isClose,
  LEFT,
  measureGap,
  REAR,
  replaceExtent,
  RIGHT,
  TOLERANCE_MM,
  UP,
  type Box,
} from './boxes';
import type { Invariant, Subject } from './subject';

const STOCK_SLIDES_MM = {
  metric: Array.from({ length: 10 }, (_, index) => 250 + 50 * index),
  inch: Array.from({ length: 10 }, (_, index) => (10 + 2 * index) * 25.4),
};

/** An inch box is sized in steps of 1/32 in, which is 0.4 a side. */
const MAX_SIDE_CLEARANCE_MM = { metric: 13.2, inch: 13.3 };

function listDoors({ model, panels }: Subject) {
  return model.motions.flatMap((motion) => {
    if (motion.kind !== 'swing') return [];
    const [door] = panels.filter(({ motionId }) => motionId === motion.id);
    return [{ door, pivot: motion.pivot, hingeFace: motion.angleDeg < 0 ? LEFT : RIGHT }];
  });
}

/** Each door turned a right angle about its pivot. */
function listOpenDoors(subject: Subject): Box[] {
  return listDoors(subject).map(({ door, pivot, hingeFace }) => {
    const edge = getSlab(door, hingeFace, 0, -door.part.thicknessMm);
    return replaceExtent(edge, 'z', pivot.z, pivot.z + getSize(door, 'x'));
  });
}

function* checkDoors(subject: Subject) {
  const uprights = subject.fixedPanels.filter(({ part }) => /^(side|divider)$/.test(part.role));
  for (const { door, pivot, hingeFace } of listDoors(subject)) {
    const { id } = door.part;
    if (!isClose(pivot.x, door[hingeFace.side].x)) yield `${id} pivots off its hinge edge`;
    if (measureGap(getSlab(door, hingeFace, -2, -3), REAR, uprights) > TOLERANCE_MM) {
      yield `${id} has no upright behind its hinges`;
    }
    if (getSize(door, 'x') > 610 + TOLERANCE_MM) yield `${id} is wider than 610`;
  }
}

function* checkDrawers(subject: Subject) {
  const { model, panels, fixedPanels, construction } = subject;
  const isUndermount = construction.slideMount === 'undermount';
  const obstacles = [...fixedPanels, ...listOpenDoors(subject)];
  for (const { id, kind } of model.motions) {
    if (kind !== 'slide') continue;
    const drawer = panels.filter(({ motionId }) => motionId === id);
    const sides = drawer.filter(({ part }) => part.role === 'drawerSide');
    const box = encloseBoxes(sides);
    const others = panels.filter(({ motionId }) => motionId !== id);
    if (drawer.length !== 6) yield `${id} has ${drawer.length} panels`;

    for (const face of [LEFT, RIGHT]) {
      const gapMm = measureGap(box, face, fixedPanels);
      const fits = isUndermount
        ? Math.abs(gapMm + sides[0].part.thicknessMm - 21) < 0.1 && gapMm > 4.9
        : gapMm >= 12.9 && gapMm <= MAX_SIDE_CLEARANCE_MM[construction.measurementSystem];
      if (!fits) yield `${id} has a side clearance of ${gapMm}`;
    }
    for (const face of [DOWN, UP, REAR]) {
      if (measureGap(box, face, others) < 10 - TOLERANCE_MM) {
        yield `${id} lacks clearance at ${face.side} ${face.axis}`;
      }
    }
    if (drawer.some((panel) => measureGap(panel, FRONT, obstacles) < Infinity)) {
      yield `${id} is obstructed when it opens`;
    }

    const slideMm = getSize(box, 'z') + (isUndermount ? 10 : 0);
    const matchesSlide = (lengthMm = 0) => Math.abs(lengthMm - slideMm) < 0.5;
    const isStock = STOCK_SLIDES_MM[construction.slideLengthSystem].some(matchesSlide);
    const slides = model.hardware.filter((line) => line.kind === 'slide');
    if (!isStock || !slides.some(({ lengthMm }) => matchesSlide(lengthMm))) {
      yield `${id} takes no listed stock slide`;
    }
  }
}

function* checkFrontGaps({ panels, construction }: Subject) {
  const fronts = panels.filter(({ part }) => /^(door|drawerFront|fixedFront)$/.test(part.role));
  for (const front of fronts) {
    const gapMm = Math.min(measureGap(front, RIGHT, fronts), measureGap(front, UP, fronts));
    if (gapMm < construction.frontGapMm - TOLERANCE_MM) {
      yield `${front.part.id} is ${gapMm} from the next front`;
    }
  }
}

function* checkHandles({ model, panels }: Subject) {
  for (const { id } of model.motions) {
    const handles = model.fittings.filter(({ motionId }) => motionId === id).map(createBox);
    const front = encloseBoxes(panels.filter(({ motionId }) => motionId === id));
    const face = getSlab(front, FRONT, 0, 1);
    const overhangs = (handle: Box) =>
      [LEFT, RIGHT, DOWN, UP].some((edge) => intersects(handle, getSlab(face, edge, 0, 100)));
    if (handles.length !== 1 || !intersects(handles[0], face) || overhangs(handles[0])) {
      yield `${id} has no handle within its front`;
    }
  }
}

export const motionInvariants: Invariant[] = [
  checkDoors,
  checkDrawers,
  checkFrontGaps,
  checkHandles,
];
