import type { DrawingRect, EdgeKey } from '../types';

/** A strip parallel to an edge, `inset` inside it. L1 is the bottom edge and W1 the left one. */
export function getEdgeStrip(
  panel: DrawingRect,
  edgeKey: EdgeKey,
  inset: number,
  thickness: number,
): DrawingRect {
  switch (edgeKey) {
    case 'l1':
      return { ...panel, y: panel.y + panel.height - inset - thickness, height: thickness };
    case 'l2':
      return { ...panel, y: panel.y + inset, height: thickness };
    case 'w1':
      return { ...panel, x: panel.x + inset, width: thickness };
    case 'w2':
      return { ...panel, x: panel.x + panel.width - inset - thickness, width: thickness };
  }
}
