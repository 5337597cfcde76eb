import { colors, SVG_FONT_FAMILY, typography } from '../theme';
import type { DimensionLine } from './dimensionLines';
import { createElement, formatLine } from './svgMarkup';

const LINE_WIDTH = 1.3;
const END_RADIUS = 2.8;
/** From the middle of a digit to its baseline, as a share of the font size. */
const BASELINE_OFFSET = 0.36;

function drawLine({ start, end }: DimensionLine): string {
  const line = createElement('path', {
    d: formatLine(start, end),
    stroke: colors.accent,
    'stroke-width': LINE_WIDTH,
  });
  const ends = [start, end].map(({ x, y }) =>
    createElement('circle', { cx: x, cy: y, r: END_RADIUS, fill: colors.accent }),
  );
  return line + ends.join('');
}

function drawLabel({ label, labelRect: { left, top, right, bottom } }: DimensionLine): string {
  const { fontSize } = typography.caption;
  const background = createElement('rect', {
    x: left,
    y: top,
    width: right - left,
    height: bottom - top,
    rx: (bottom - top) / 2,
    fill: colors.card,
    stroke: colors.heroEnd,
  });
  const textAttributes = {
    x: (left + right) / 2,
    y: (top + bottom) / 2 + fontSize * BASELINE_OFFSET,
    fill: colors.accentText,
    'font-family': SVG_FONT_FAMILY,
    'font-size': fontSize,
    'font-weight': 'bold',
    'text-anchor': 'middle',
  };
  return background + createElement('text', textAttributes, label);
}

/** SVG elements for `lines`, to be put inside an `<svg>` whose units are screen points. */
export function drawDimensionLines(lines: readonly DimensionLine[]): string {
  return [...lines.map(drawLine), ...lines.map(drawLabel)].join('');
}
