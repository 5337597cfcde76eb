/** Points from the top left corner of a view or a drawing. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ScreenSize {
  width: number;
  height: number;
}

/** The coordinates of a rectangle's four sides. */
export interface ScreenRect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Distances inward from a rectangle's sides. An absent side is 0. */
export type ScreenInsets = Partial<ScreenRect>;

/** What remains of `size` inside the sum of `insetsList`. */
export function getInnerRect(size: ScreenSize, ...insetsList: ScreenInsets[]): ScreenRect {
  const rect = { left: 0, top: 0, right: size.width, bottom: size.height };
  for (const { left = 0, top = 0, right = 0, bottom = 0 } of insetsList) {
    rect.left += left;
    rect.top += top;
    rect.right -= right;
    rect.bottom -= bottom;
  }
  return rect;
}

export function encloseScreenPoints(points: readonly ScreenPoint[]): ScreenRect {
  const rect = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    if (x < rect.left) rect.left = x;
    if (x > rect.right) rect.right = x;
    if (y < rect.top) rect.top = y;
    if (y > rect.bottom) rect.bottom = y;
  }
  return rect;
}

export function areRectsOverlapping(a: ScreenRect, b: ScreenRect): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

export function getScreenDistance(a: ScreenPoint, b: ScreenPoint): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** The unit vector that points to the left, on screen, of the line from `start` to `end`. */
export function getScreenNormal(start: ScreenPoint, end: ScreenPoint): ScreenPoint {
  const length = getScreenDistance(start, end);
  return { x: (end.y - start.y) / length, y: (start.x - end.x) / length };
}

export function interpolatePoint(
  from: ScreenPoint,
  to: ScreenPoint,
  fraction: number,
): ScreenPoint {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}
