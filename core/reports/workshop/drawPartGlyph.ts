import { getBandedEdgeKeys, getEdgeStrip } from '../../cutList';
import { colors } from '../../theme';
import type { DrawingRect, Part } from '../../types';
import { drawRect, markup, type Markup } from '../pdf';

/** Four times the outline's weight, so that a band is distinct without colour. */
const BAND_WIDTH_PT = 2;
const ARROWHEAD_PT = 1.8;

function drawGrainArrow({ x, y, width, height }: DrawingRect): Markup {
  const [left, right, middle] = [x + width / 4, x + (3 * width) / 4, y + height / 2];
  const head = ARROWHEAD_PT;
  return markup`<path fill="none" stroke="${colors.text}" stroke-width="0.6" d="M${left} ${middle}H${right}
m${-head} ${-head}l${head} ${head}l${-head} ${head}
M${left + head} ${middle - head}l${-head} ${head}l${head} ${head}"/>`;
}

/** A small panel with its banded edges in heavy lines, and an arrow when its grain is locked. */
export function drawPartGlyph(
  part: Pick<Part, 'edges' | 'grainLocked'>,
  rect: DrawingRect,
): Markup[] {
  return [
    drawRect(rect, { fill: colors.panelFill, stroke: colors.panelStroke }),
    ...getBandedEdgeKeys(part.edges).map((edgeKey) =>
      drawRect(getEdgeStrip(rect, edgeKey, 0, BAND_WIDTH_PT), {
        fill: colors.accent,
        stroke: colors.accent,
      }),
    ),
    ...(part.grainLocked ? [drawGrainArrow(rect)] : []),
  ];
}
