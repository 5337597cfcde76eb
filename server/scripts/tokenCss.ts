import { colors, motion, radii, shadows, sizes, spacing, typography } from '../../core/theme';

const PIXELS_PER_REM = 16;

function declareProperties<Token>(
  prefix: string,
  tokens: Record<string, Token>,
  formatToken: (token: Token) => string = String,
): string[] {
  return Object.entries(tokens).map(([name, token]) => {
    const kebabCaseName = name.replace(/[A-Z]/g, '-$&').toLowerCase();
    return `--${prefix}-${kebabCaseName}:${formatToken(token)}`;
  });
}

function formatPixels(length: number): string {
  return `${length}px`;
}

/** A `font` shorthand in rem, so that text follows the browser's font size. */
function formatFont(style: { fontWeight: string; fontSize: number; lineHeight: number }): string {
  const size = `${style.fontSize / PIXELS_PER_REM}rem/${style.lineHeight / PIXELS_PER_REM}rem`;
  return `${style.fontWeight} ${size} var(--font-family)`;
}

/** The app's tokens as custom properties, such as `--color-accent-tint` and `--font-heading`. */
export function createTokenCss(): string {
  const declarations = [
    ...declareProperties('color', colors),
    ...declareProperties('shadow', shadows),
    ...declareProperties('motion', motion),
    ...declareProperties('space', spacing, formatPixels),
    ...declareProperties('radius', radii, formatPixels),
    ...declareProperties('size', sizes, formatPixels),
    ...declareProperties('font', typography, formatFont),
  ];
  return `:root{${declarations.join(';')}}`;
}
