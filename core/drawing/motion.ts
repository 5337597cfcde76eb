import { addVectors, rotateAboutY, subtractVectors } from '../geometry';
import type { OrientedBox, Solid } from './solids';

/** The box of `solid` with its door or drawer open by `openAmount`, from 0 to 1. */
export function getOpenBox({ box, motion }: Solid, openAmount: number): OrientedBox {
  if (!motion || openAmount === 0) return box;
  if (motion.kind === 'slide') {
    return { ...box, center: { ...box.center, z: box.center.z + motion.travelMm * openAmount } };
  }
  const pivot = { x: motion.pivot.x, y: 0, z: motion.pivot.z };
  const rotationY = motion.angleDeg * openAmount;
  const center = addVectors(pivot, rotateAboutY(subtractVectors(box.center, pivot), rotationY));
  return { center, size: box.size, rotationY };
}
