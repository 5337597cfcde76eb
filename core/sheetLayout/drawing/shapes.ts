import type { ScreenPoint } from '../../drawing';
import { createElement, formatLine, formatPolygon } from '../../drawing/svgMarkup';
import type { DrawingRect } from '../../types';

/** Clockwise, so that a quarter turn moves each side to the next. */
const BOX_SIDES = ['top', 'right', 'bottom', 'left'] as const;
export type BoxSide = (typeof BOX_SIDES)[number];

export function rotateSide(side: BoxSide, quarterTurnCount: number): BoxSide {
  return BOX_SIDES[(BOX_SIDES.indexOf(side) + quarterTurnCount) % BOX_SIDES.length] ?? side;
}

/** Shrinks `box` on every side, at most to a line. */
export function insetBox({ x, y, width, height }: DrawingRect, distance: number): DrawingRect {
  const inset = Math.min(distance, width / 2, height / 2);
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

export function insetSides(
  box: DrawingRect,
  sides: readonly BoxSide[],
  distance: number,
): DrawingRect {
  const getInset = (side: BoxSide) => (sides.includes(side) ? distance : 0);
  return {
    x: box.x + getInset('left'),
    y: box.y + getInset('top'),
    width: box.width - getInset('left') - getInset('right'),
    height: box.height - getInset('top') - getInset('bottom'),
  };
}

function getSideStart({ x, y, width, height }: DrawingRect, side: BoxSide): ScreenPoint {
  return {
    x: side === 'right' || side === 'bottom' ? x + width : x,
    y: side === 'bottom' || side === 'left' ? y + height : y,
  };
}

export function formatSide(box: DrawingRect, side: BoxSide): string {
  return formatLine(getSideStart(box, side), getSideStart(box, rotateSide(side, 1)));
}

export function formatBox(box: DrawingRect): string {
  return formatPolygon(BOX_SIDES.map((side) => getSideStart(box, side)));
}

/** One element for all `subpaths`, since each element is a native view on a phone. */
export function drawPath(
  subpaths: readonly string[],
  attributes: Record<string, string | number>,
): string {
  if (subpaths.length === 0) return '';
  return createElement('path', { d: subpaths.join(''), fill: 'none', ...attributes });
}
