import { insetBox } from './shapes';
import type { ScreenPoint } from '../../drawing';
import { createElement } from '../../drawing/svgMarkup';
import { colors } from '../../theme';
import type { DrawingRect } from '../../types';

/** Of digits and capitals in Helvetica, Roboto and San Francisco, as shares of the font size. */
const GLYPH_HEIGHT_EM = 0.74;
const LINE_GAP_EM = 0.4;
const CODE_SCALE = 1.3;
const PANEL_PADDING = 3;
/** Multiples of the smallest font size, tried in this order. */
const FONT_SCALES = [1.25, 1];

interface TextLine {
  text: string;
  fontSize: number;
  color: string;
  isBold: boolean;
}

/** A line of text, centred on its point. */
interface Label extends TextLine, ScreenPoint {
  isVertical: boolean;
}

export interface PanelTexts {
  code: string;
  /** Length × width, as in the cut list. */
  cutSize: string;
  horizontalSize: string;
  verticalSize: string;
}

function getCharacterWidthEm(character: string): number {
  if (' ./ft'.includes(character)) return 0.36;
  if (character < 'A' || character > 'Z') return 0.6;
  return 'MW'.includes(character) ? 0.96 : 0.74;
}

export function measureWidth({ text, fontSize }: TextLine): number {
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidthEm(character);
  return widthEm * fontSize;
}

function measureHeight({ fontSize }: TextLine): number {
  return fontSize * GLYPH_HEIGHT_EM;
}

function getCenter({ x, y, width, height }: DrawingRect): ScreenPoint {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Centres `lines` in `box`, turned if they only fit that way. Null if they do not fit. */
function stackLines(lines: readonly TextLine[], box: DrawingRect): Label[] | null {
  const gap = LINE_GAP_EM * Math.max(...lines.map((line) => line.fontSize));
  const width = Math.max(...lines.map(measureWidth));
  const height = lines.reduce((sum, line) => sum + measureHeight(line) + gap, -gap);
  const isVertical = width > box.width || height > box.height;
  if (isVertical && (width > box.height || height > box.width)) return null;

  const { x, y } = getCenter(box);
  let lineStart = -height / 2;
  return lines.map((line) => {
    const offset = lineStart + measureHeight(line) / 2;
    lineStart += measureHeight(line) + gap;
    return { ...line, isVertical, ...(isVertical ? { x: x + offset, y } : { x, y: y + offset }) };
  });
}

/** The code in the middle and each size along an edge that it measures. Null if they do not fit. */
function placeOnEdges(
  { code, top, left }: Record<'code' | 'top' | 'left', TextLine>,
  box: DrawingRect,
): Label[] | null {
  const sizeHeight = measureHeight(top);
  const margins = 2 * (sizeHeight + (LINE_GAP_EM * top.fontSize) / 2);
  const width = Math.max(measureWidth(top), measureWidth(code)) + margins;
  const height = Math.max(measureWidth(left), measureHeight(code) + margins);
  if (width > box.width || height > box.height) return null;

  const center = getCenter(box);
  return [
    { ...code, ...center, isVertical: false },
    { ...top, x: center.x, y: box.y + sizeHeight / 2, isVertical: false },
    { ...left, x: box.x + sizeHeight / 2, y: center.y, isVertical: true },
  ];
}

export function drawLabel(label: Label): string {
  const { x, y, isVertical } = label;
  // The baseline is computed here: print engines and react-native-svg differ on dominant-baseline.
  const attributes = {
    x,
    y: y + measureHeight(label) / 2,
    'font-size': label.fontSize,
    'font-weight': label.isBold ? 700 : 400,
    'text-anchor': 'middle',
    fill: label.color,
    ...(isVertical && { transform: `rotate(-90 ${x.toFixed(2)} ${y.toFixed(2)})` }),
  };
  return createElement('text', attributes, label.text);
}

/** Draws the first of `arrangements` that fits, and computes none after it. */
function drawFirstFit(arrangements: readonly (() => Label[] | null)[]): string {
  for (const arrangeLabels of arrangements) {
    const labels = arrangeLabels();
    if (labels) return labels.map(drawLabel).join('');
  }
  return '';
}

export function createCodeLine(code: string, fontSize: number): TextLine {
  return { text: code, fontSize, color: colors.text, isBold: true };
}

/** Whether `drawPanelLabels` has room for `code` in `box`. */
export function fitsCode(code: string, box: DrawingRect, minFontSize: number): boolean {
  return stackLines([createCodeLine(code, minFontSize)], box) !== null;
}

/** As much of `texts` as fits the panel at `minFontSize` or more. The code is omitted last. */
export function drawPanelLabels(texts: PanelTexts, box: DrawingRect, minFontSize: number): string {
  const innerBox = insetBox(box, PANEL_PADDING);
  const createCode = (scale: number) => createCodeLine(texts.code, scale * minFontSize);
  const createSize = (text: string, scale = 1): TextLine => ({
    text,
    fontSize: scale * minFontSize,
    color: colors.textSecondary,
    isBold: false,
  });
  const singleLine = { ...createSize(`${texts.code} · ${texts.cutSize}`), color: colors.text };

  return drawFirstFit([
    ...FONT_SCALES.map(
      (scale) => () =>
        placeOnEdges(
          {
            code: createCode(scale * CODE_SCALE),
            top: createSize(texts.horizontalSize, scale),
            left: createSize(texts.verticalSize, scale),
          },
          innerBox,
        ),
    ),
    () => stackLines([createCode(CODE_SCALE), createSize(texts.cutSize)], innerBox),
    () => stackLines([singleLine], insetBox(box, PANEL_PADDING / 4)),
    () => stackLines([createCode(CODE_SCALE)], innerBox),
    () => stackLines([createCode(1)], box),
  ]);
}

export function drawOffcutLabel(size: string, box: DrawingRect, minFontSize: number): string {
  const innerBox = insetBox(box, minFontSize / 4);
  const wordings = [[`Offcut ${size}`], ['Offcut', size], [size]];
  return drawFirstFit(
    wordings.flatMap((texts) =>
      FONT_SCALES.map((scale) => () => {
        const style = { fontSize: scale * minFontSize, color: colors.success, isBold: false };
        return stackLines(
          texts.map((text) => ({ text, ...style })),
          innerBox,
        );
      }),
    ),
  );
}
