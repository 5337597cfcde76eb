import type { TextStyle } from './textStyles';

/** Upper bounds of advance widths in regular Helvetica and Roboto, as shares of the font size. */
const WIDTH_CLASSES: [widthEm: number, characters: string][] = [
  [0.28, " .,:;!'|·ijlI"],
  [0.36, 'ftr()[]-"'],
  [0.53, 'cksvxyz/'],
  [0.58, 'abdeghnopquJL0123456789×≈'],
  [0.69, 'ABEFKPSTVXYZ&<>'],
  [0.78, 'CDGHNOQRUw'],
];
const CHARACTER_WIDTHS_EM = new Map(
  WIDTH_CLASSES.flatMap(([widthEm, characters]) =>
    [...characters].map((character) => [character, widthEm] as const),
  ),
);
const DEFAULT_WIDTH_EM = 1.02;
const EMOJI_WIDTH_EM = 1.4;
const BOLD_WIDTH_FACTOR = 1.06;
const ELLIPSIS = '…';

function getFallbackWidthEm(character: string): number {
  return character.length > 1 ? EMOJI_WIDTH_EM : DEFAULT_WIDTH_EM;
}

/** An overestimate of the printed width, in points. */
export function measureText(text: string, { sizePt, isBold }: TextStyle): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += CHARACTER_WIDTHS_EM.get(character) ?? getFallbackWidthEm(character);
  }
  return widthEm * sizePt * (isBold ? BOLD_WIDTH_FACTOR : 1);
}

/** The length of the longest prefix within `widthPt`, and at least that of the first character. */
function findFittingLength(text: string, style: TextStyle, widthPt: number): number {
  const maxCharacterWidthPt = DEFAULT_WIDTH_EM * BOLD_WIDTH_FACTOR * style.sizePt;
  if (text.length * maxCharacterWidthPt <= widthPt || measureText(text, style) <= widthPt) {
    return text.length;
  }

  let length = 0;
  let usedWidthPt = 0;
  for (const character of text) {
    usedWidthPt += measureText(character, style);
    if (usedWidthPt > widthPt && length > 0) break;
    length += character.length;
  }
  return length;
}

/** Breaks at spaces, and inside a word only when the word is wider than `widthPt`. */
export function wrapText(text: string, style: TextStyle, widthPt: number): string[] {
  const fittingLength = findFittingLength(text, style, widthPt);
  if (fittingLength === text.length) return [text];
  const spaceIndex = text.lastIndexOf(' ', fittingLength);
  const lineLength = spaceIndex > 0 ? spaceIndex : fittingLength;
  const remainder = text.slice(lineLength).trimStart();
  return [text.slice(0, lineLength), ...wrapText(remainder, style, widthPt)];
}

/** One line, which ends with an ellipsis when `text` is wider than `widthPt`. */
export function truncateText(text: string, style: TextStyle, widthPt: number): string {
  if (findFittingLength(text, style, widthPt) === text.length) return text;
  const length = findFittingLength(text, style, widthPt - measureText(ELLIPSIS, style));
  return text.slice(0, length).trimEnd() + ELLIPSIS;
}
