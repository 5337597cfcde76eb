import escapeText from 'lodash/escape';

import { joinMarkup, markup, roundCoordinate, trustSvg, type Markup } from './markup';
import type { TextStyle } from './textStyles';
import type { ScreenPoint } from '../../drawing';
import { colors } from '../../theme';
import type { DrawingRect } from '../../types';

export type TextAnchor = 'start' | 'middle' | 'end';

interface Paint {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

const HAIRLINE_PT = 0.5;
/** From the middle of a line of text to its baseline, as a share of the font size. */
const BASELINE_OFFSET_EM = 0.35;

// A large report has tens of thousands of texts, rectangles and groups. They are not built with
// `markup`, which would scan every colour and keyword for characters to escape.

function formatPosition(x: number, y: number): string {
  return `x="${roundCoordinate(x)}" y="${roundCoordinate(y)}"`;
}

/** One line of text. `y` is the top of its line box. */
export function drawText(
  text: string,
  { x, y }: ScreenPoint,
  { sizePt, lineHeightPt, isBold, color }: TextStyle,
  anchor: TextAnchor = 'start',
): Markup {
  const baseline = y + lineHeightPt / 2 + sizePt * BASELINE_OFFSET_EM;
  const font = `font-size="${sizePt}" font-weight="${isBold ? 700 : 400}" fill="${color}"`;
  const attributes = `${formatPosition(x, baseline)} ${font} text-anchor="${anchor}"`;
  return { source: `<text ${attributes}>${escapeText(text)}</text>` };
}

export function drawTextLines(
  lines: string[],
  { x, y }: ScreenPoint,
  style: TextStyle,
  anchor?: TextAnchor,
): Markup[] {
  return lines.map((line, index) =>
    drawText(line, { x, y: y + index * style.lineHeightPt }, style, anchor),
  );
}

export function drawRect(
  { x, y, width, height }: DrawingRect,
  { fill = 'none', stroke = 'none', strokeWidth = HAIRLINE_PT }: Paint,
  cornerRadius = 0,
): Markup {
  const size = `width="${roundCoordinate(width)}" height="${roundCoordinate(height)}"`;
  const paint = `fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"`;
  return trustSvg(`<rect ${formatPosition(x, y)} ${size} rx="${cornerRadius}" ${paint}/>`);
}

export function drawLine(
  start: ScreenPoint,
  end: ScreenPoint,
  { stroke = colors.grabber, strokeWidth = HAIRLINE_PT }: Paint = {},
): Markup {
  return markup`<path d="M${start.x} ${start.y}L${end.x} ${end.y}" stroke="${stroke}"
stroke-width="${strokeWidth}" stroke-linecap="square"/>`;
}

export function translateShapes(
  shapes: Markup | Markup[],
  { x, y }: ScreenPoint,
  scale = 1,
): Markup {
  const transform = `translate(${roundCoordinate(x)} ${roundCoordinate(y)}) scale(${scale})`;
  return { source: `<g transform="${transform}">${joinMarkup(shapes)}</g>` };
}
