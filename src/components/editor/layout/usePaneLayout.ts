import { useWindowLayout } from '@/hooks/useWindowLayout';

import { getSidePanelWidth } from './layoutMetrics';

const LARGE_WINDOW_MIN_SIZE = 600;

export function usePaneLayout() {
  const { width, height, isTablet, isLandscape } = useWindowLayout();
  const hasSidePanel = isTablet || isLandscape;
  return {
    hasSidePanel,
    paneWidth: hasSidePanel ? getSidePanelWidth(width) : width,
    /** Unlike `isTablet`, false for a phone in landscape. */
    isLargeWindow: Math.min(width, height) >= LARGE_WINDOW_MIN_SIZE,
  };
}
