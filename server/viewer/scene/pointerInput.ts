import { getScreenDistance, interpolatePoint, type ScreenPoint } from '../../../core/drawing';
import type { SceneController } from '../../../core/scene';

const MAX_TAP_DISTANCE = 8;
/** The wheel distance that doubles the zoom. */
const WHEEL_PIXELS_PER_DOUBLING = 400;

function getPoint({ offsetX, offsetY }: MouseEvent): ScreenPoint {
  return { x: offsetX, y: offsetY };
}

/** One pointer orbits, or pans with Shift. Two pointers pinch and pan, and the wheel zooms. */
export function listenToPointers(
  canvas: HTMLCanvasElement,
  controller: SceneController,
  onTap: (point: ScreenPoint) => void,
): void {
  const pointsByPointerId = new Map<number, ScreenPoint>();
  /** null once the gesture can no longer be a tap. */
  let tapStart: ScreenPoint | null = null;

  function applyPinch(fixed: ScreenPoint, from: ScreenPoint, to: ScreenPoint) {
    const factor =
      Math.max(getScreenDistance(fixed, to), 1) / Math.max(getScreenDistance(fixed, from), 1);
    controller.panBy((to.x - from.x) / 2, (to.y - from.y) / 2);
    controller.zoomBy(factor, interpolatePoint(fixed, to, 0.5));
  }

  canvas.addEventListener('pointerdown', (event) => {
    if (event.button !== 0) return;
    canvas.setPointerCapture(event.pointerId);
    pointsByPointerId.set(event.pointerId, getPoint(event));
    tapStart = pointsByPointerId.size === 1 ? getPoint(event) : null;
  });

  canvas.addEventListener('pointermove', (event) => {
    const from = pointsByPointerId.get(event.pointerId);
    const to = getPoint(event);
    if (!from || (tapStart && getScreenDistance(tapStart, to) <= MAX_TAP_DISTANCE)) return;
    tapStart = null;
    pointsByPointerId.set(event.pointerId, to);

    const otherPoint = [...pointsByPointerId.values()].find((point) => point !== to);
    if (otherPoint) applyPinch(otherPoint, from, to);
    else if (event.shiftKey) controller.panBy(to.x - from.x, to.y - from.y);
    else controller.orbitByDrag(to.x - from.x, to.y - from.y);
  });

  canvas.addEventListener('pointerup', (event) => {
    if (pointsByPointerId.delete(event.pointerId) && tapStart) onTap(tapStart);
  });
  canvas.addEventListener('pointercancel', (event) => pointsByPointerId.delete(event.pointerId));

  canvas.addEventListener('wheel', (event) => {
    event.preventDefault();
    controller.zoomBy(2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING), getPoint(event));
  });
}
