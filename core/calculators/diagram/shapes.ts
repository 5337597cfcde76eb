import type { DiagramPoint, Dimension, PolygonStyle, Shape } from './types';

export function createRectangle(
  style: PolygonStyle,
  [left, bottom]: DiagramPoint,
  widthMm: number,
  heightMm: number,
): Shape {
  const right = left + widthMm;
  const top = bottom + heightMm;
  return {
    kind: 'polygon',
    style,
    points: [
      [left, bottom],
      [right, bottom],
      [right, top],
      [left, top],
    ],
  };
}

export function createHole(center: DiagramPoint, diameterMm: number): Shape {
  return { kind: 'hole', center, diameterMm };
}

/** A label beside the shapes, with a leader to `point`. */
export function createCallout(
  side: Dimension['side'],
  point: DiagramPoint,
  label: string,
): Dimension {
  return { side, from: point, to: point, label };
}

/** One dimension between each of `points` and the next. */
export function createDimensionChain(
  side: Dimension['side'],
  points: readonly DiagramPoint[],
): Dimension[] {
  return points.flatMap((from, index) => {
    const to = points[index + 1];
    return to ? [{ side, from, to }] : [];
  });
}
