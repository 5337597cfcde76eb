export const UNITS = ['mm', 'cm', 'in'] as const;
export type Unit = (typeof UNITS)[number];

/** The maker's choice of how lengths are shown. Stored lengths are always millimetres. */
export interface LengthDisplay {
  unit: Unit;
  finePrecision: boolean;
}
