import escapeText from 'lodash/escape';

/** HTML or SVG source in which all text is already escaped. */
export interface Markup {
  readonly source: string;
}

type MarkupValue = string | number | Markup | readonly Markup[];

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function joinMarkup(content: Markup | readonly Markup[]): string {
  return 'source' in content
    ? content.source
    : content.reduce((source, item) => source + item.source, '');
}

function serializeValue(value: MarkupValue): string {
  if (typeof value === 'string') return escapeText(value);
  if (typeof value === 'number') return String(roundCoordinate(value));
  return joinMarkup(value);
}

/** A tagged template that escapes each interpolated string and rounds each number to 0.01. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  let source = literals[0] ?? '';
  values.forEach((value, index) => {
    source += serializeValue(value) + literals[index + 1];
  });
  return { source };
}

/** Only for SVG that this app generated and that holds no user text. */
export function trustSvg(source: string): Markup {
  return { source };
}
