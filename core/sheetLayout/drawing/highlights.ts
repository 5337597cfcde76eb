import { drawPath, formatBox, formatSide, insetBox, rotateSide } from './shapes';
import type { SheetProjection } from './sheetProjection';
import type { Cut } from '../../optimizer';
import { colors } from '../../theme';
import type { DrawingRect } from '../../types';

const HIGHLIGHT_WIDTH = 3;
const OVERLAY_OPACITY = 0.75;

export function drawPanelHighlight(box: DrawingRect): string {
  return drawPath([formatBox(box)], {
    fill: colors.accentTint,
    stroke: colors.accentDeep,
    'stroke-width': 1,
  });
}

/** Fades all but the piece on the saw, and marks the blade's path and the edge at the fence. */
export function drawCutHighlight(cut: Cut, projection: SheetProjection): string {
  const { width, height, isUpright, projectRectangle } = projection;
  const isRip = cut.direction === 'rip';
  const pieceOutline = formatBox(projectRectangle(cut.piece));
  const fenceToBlade = projectRectangle({
    ...cut.piece,
    [isRip ? 'sizeYMm' : 'sizeXMm']: cut.fenceMm,
  });
  const fenceSide = rotateSide(isRip ? 'top' : 'left', Number(isUpright));
  const fenceLine = formatSide(insetBox(fenceToBlade, HIGHLIGHT_WIDTH / 2), fenceSide);
  const lineStyle = { 'stroke-width': HIGHLIGHT_WIDTH, 'stroke-linecap': 'square' };

  return [
    drawPath([formatBox({ x: 0, y: 0, width, height }), pieceOutline], {
      fill: colors.card,
      'fill-opacity': OVERLAY_OPACITY,
      'fill-rule': 'evenodd',
    }),
    drawPath([pieceOutline], { stroke: colors.text, 'stroke-width': 1 }),
    drawPath(cut.kind === 'trim' ? [] : [fenceLine], { ...lineStyle, stroke: colors.text }),
    drawPath([formatSide(fenceToBlade, rotateSide(fenceSide, 2))], {
      ...lineStyle,
      stroke: colors.danger,
    }),
  ].join('');
}
