export const MAX_PANEL_COUNT = 5000;
export const MAX_SHEET_SIZE_MM = 20_000;
export const MAX_KERF_MM = 25.4;

export const SIMPLE_CUTS_STAGE_LIMIT = 3;
export const DEFAULT_STAGE_LIMIT = 6;

/** A leftover is a reusable offcut when its sides reach these sizes. */
export const MIN_OFFCUT_SHORT_SIDE_MM = 100;
export const MIN_OFFCUT_LONG_SIDE_MM = 300;
