import clamp from 'lodash/clamp';

import { sizes, spacing } from '@core/theme';

export const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.md;
/** A `Toolbar` and the gap under it. */
export const TOOLBAR_HEIGHT = sizes.touchTarget + 2 * spacing.xs + spacing.sm;
export const GRABBER_HEIGHT = 20;

export const SHEET_INDEX = { collapsed: 0, medium: 1, expanded: 2 } as const;

const COLLAPSED_HEIGHT = GRABBER_HEIGHT + sizes.touchTarget + spacing.sm;
/** Three fields and the top of a fourth, which shows that the content scrolls. */
const MEDIUM_CONTENT_HEIGHT = 190;
const UPGRADE_ROW_HEIGHT = sizes.touchTarget + spacing.sm;
const MAX_MEDIUM_FRACTION = 0.47;
const EXPANDED_FRACTION = 0.72;

const SIDE_PANEL_FRACTION = 0.43;
const MIN_SIDE_PANEL_WIDTH = 288;

/** The sheet's height at each `SHEET_INDEX`. `availableHeight` runs from header to footer. */
export function getSheetHeights(
  availableHeight: number,
  fontScale: number,
  hasUpgradeRow: boolean,
) {
  const mediumHeight = Math.min(
    COLLAPSED_HEIGHT + MEDIUM_CONTENT_HEIGHT * fontScale + (hasUpgradeRow ? UPGRADE_ROW_HEIGHT : 0),
    availableHeight * MAX_MEDIUM_FRACTION,
  );
  const heights: [number, number, number] = [
    COLLAPSED_HEIGHT,
    Math.round(mediumHeight),
    Math.round(availableHeight * EXPANDED_FRACTION),
  ];
  return heights;
}

export function getSidePanelWidth(windowWidth: number): number {
  const width = Math.round(windowWidth * SIDE_PANEL_FRACTION);
  return clamp(width, MIN_SIDE_PANEL_WIDTH, sizes.sidePanelWidth);
}
