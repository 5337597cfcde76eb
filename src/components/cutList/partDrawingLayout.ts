import { getEdgeStrip, isLengthEdge } from '@core/cutList';
import type { DrawingRect, Groove, Part } from '@core/types';

/** The top and the right hold a dimension line beyond the edge's label. */
export const DRAWING_INSETS = { left: 30, top: 54, right: 60, bottom: 26 };
const MAX_PANEL_HEIGHT = 190;
/** A narrower panel is drawn out of scale, so that its bands and labels stay readable. */
const MIN_PANEL_SIZE = 64;
const MIN_GROOVE_INSET = 8;
const MIN_GROOVE_WIDTH = 4;

/** The panel lies with its length from left to right, centred between the insets. */
export function getPanelRect(part: Part, drawingWidth: number): DrawingRect {
  const availableWidth = drawingWidth - DRAWING_INSETS.left - DRAWING_INSETS.right;
  const scale = Math.min(availableWidth / part.lengthMm, MAX_PANEL_HEIGHT / part.widthMm);
  const width = Math.max(part.lengthMm * scale, MIN_PANEL_SIZE);
  const height = Math.max(part.widthMm * scale, MIN_PANEL_SIZE);
  const x = DRAWING_INSETS.left + (availableWidth - width) / 2;
  return { x, y: DRAWING_INSETS.top, width, height };
}

export function getGrooveRect(panel: DrawingRect, part: Part, groove: Groove): DrawingRect {
  const scale = isLengthEdge(groove.edge)
    ? panel.height / part.widthMm
    : panel.width / part.lengthMm;
  const inset = Math.max(groove.offsetMm * scale, MIN_GROOVE_INSET);
  const thickness = Math.max(groove.widthMm * scale, MIN_GROOVE_WIDTH);
  return getEdgeStrip(panel, groove.edge, inset, thickness);
}
