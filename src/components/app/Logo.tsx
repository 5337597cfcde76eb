import { SvgXml } from 'react-native-svg';

import { createLogoSvg } from '@core/theme';

const LOGO_SVG = createLogoSvg();

export function Logo({ size }: { size: number }) {
  return <SvgXml xml={LOGO_SVG} width={size} height={size} aria-hidden />;
}
