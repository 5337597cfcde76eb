import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@core/theme';

/** Below this width, measured in unscaled text points, side-by-side controls stack. */
const COMPACT_WIDTH = 300;
const NARROW_WIDTH = 350;
const SHORT_HEIGHT = 600;

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = width >= sizes.tabletBreakpoint;
  const isShort = height < SHORT_HEIGHT;
  return {
    width,
    height,
    fontScale,
    isTablet,
    isDesktop: width >= sizes.desktopBreakpoint,
    isLandscape: width > height,
    /** True when large text leaves too little width for a label and its control in one row. */
    isCompact: width / fontScale < COMPACT_WIDTH,
    /** True on the smallest phones, where two buttons with icons do not fit one row. */
    isNarrow: width < NARROW_WIDTH,
    /** True on the smallest phones and on every phone in landscape. Bars and gaps then shrink. */
    isShort,
    hasTopBar: isTablet && !isShort,
    gutter: isTablet ? spacing.xxl : spacing.lg,
  };
}
