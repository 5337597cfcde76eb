import { finishes } from './finishes';
import { colors } from './tokens';

/** The Kerfbench mark: a K of three panels, a kerf apart. */
export function createLogoSvg(
  color: string = colors.accent,
  offcutColor: string = finishes.oak.color,
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
<g stroke-width="6" stroke-linejoin="round">
<path d="M13 11H29V85H13Z" fill="${color}" stroke="${color}"/>
<path d="M41 42.5L65 11H85L61 42.5Z" fill="${color}" stroke="${color}"/>
<path d="M41 53.5H61L85 85H65Z" fill="${offcutColor}" stroke="${offcutColor}"/>
</g></svg>`;
}
