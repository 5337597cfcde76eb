import type { Material, ParamKey } from '../../types';

export const DESIGN_CHECK_CODES = [
  'shelfSag',
  'topSag',
  'doorWiderThanHigh',
  'doorTooHeavy',
  'tooShallowForHangers',
  'railTooLong',
  'drawerTooWide',
  'tooTallForRoom',
] as const;
export type DesignCheckCode = (typeof DESIGN_CHECK_CODES)[number];

/** One change to an item. */
export type DesignFix =
  | { kind: 'param'; key: ParamKey; value: number; previousValue: number }
  | { kind: 'carcassBoard'; material: Material; thicknessMm: number }
  | { kind: 'frontMaterial'; material: Material };

/** A warning about a valid design, such as a shelf that will sag. It never blocks. */
export interface DesignCheck {
  code: DesignCheckCode;
  /** The worst case: kilograms for `doorTooHeavy`, otherwise millimetres. */
  value: number;
  /** The threshold that `value` is beyond. */
  limit: number;
  partIds: string[];
  /** The number of panels in `partIds`. */
  panelCount: number;
  /** Verified to be valid, to clear this check and to raise no other; null when none is. */
  fix: DesignFix | null;
}
