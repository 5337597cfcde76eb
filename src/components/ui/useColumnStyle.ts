import type { ViewStyle } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { sizes } from '@core/theme';

const MAX_WIDTHS = { form: sizes.formWidth, content: sizes.contentWidth, grid: sizes.gridWidth };

/** How wide a screen's centred column may grow. Give a screen's header, body and bar the same. */
export type ColumnWidth = keyof typeof MAX_WIDTHS | 'full';

/** Centres content between the gutters. */
export function useColumnStyle(width: ColumnWidth = 'form'): ViewStyle {
  const { gutter } = useWindowLayout();
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: width === 'full' ? undefined : MAX_WIDTHS[width] + 2 * gutter,
    paddingHorizontal: gutter,
  };
}
