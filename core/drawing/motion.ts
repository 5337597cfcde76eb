import { addVectors, rotateAboutY, subtractVectors } from '../geometry';
import type { Motion } from '../types';
import { areBoxesOverlapping, type OrientedBox } from './orientedBox';
import { isFront, type Solid } from './solids';

/** Each open drawer below shortens a drawer's travel by this factor, so that all can be seen into. */
const DRAWER_STAGGER = 0.8;
/** A drawer behind a door starts to move when the door is this far open. */
const DOOR_CLEAR_AMOUNT = 0.8;

/** How far each door and drawer among `solids` is drawn open, from 0 to 1. */
export function getOpenAmounts(
  solids: readonly Solid[],
  getRequestedAmount: (motion: Motion) => number,
): Map<Motion, number> {
  const fronts = solids
    .filter(isFront)
    .flatMap(({ box, motion }) =>
      motion ? { box, motion, amount: getRequestedAmount(motion) } : [],
    );
  const openAmounts = new Map(fronts.map(({ motion, amount }) => [motion, amount]));

  for (const drawer of fronts) {
    if (drawer.motion.kind !== 'slide' || drawer.amount === 0) continue;
    let { amount } = drawer;
    for (const other of fronts.filter(({ box }) => areBoxesOverlapping(box, drawer.box, 'x'))) {
      if (other.motion.kind === 'slide' && other.box.center.y < drawer.box.center.y) {
        amount *= DRAWER_STAGGER ** other.amount;
      } else if (other.motion.kind === 'swing' && areBoxesOverlapping(other.box, drawer.box, 'y')) {
        amount *= Math.max(other.amount - DOOR_CLEAR_AMOUNT, 0) / (1 - DOOR_CLEAR_AMOUNT);
      }
    }
    openAmounts.set(drawer.motion, amount);
  }
  return openAmounts;
}

/** The box of `solid` after its door or drawer has moved. */
export function getOpenBox(
  { box, motion }: Solid,
  openAmounts: ReadonlyMap<Motion, number>,
): OrientedBox {
  const openAmount = motion && openAmounts.get(motion);
  if (!motion || !openAmount) return box;
  if (motion.kind === 'slide') {
    return { ...box, center: { ...box.center, z: box.center.z + motion.travelMm * openAmount } };
  }
  const pivot = { x: motion.pivot.x, y: 0, z: motion.pivot.z };
  const rotationY = motion.angleDeg * openAmount;
  const center = addVectors(pivot, rotateAboutY(subtractVectors(box.center, pivot), rotationY));
  return { center, size: box.size, rotationY };
}
