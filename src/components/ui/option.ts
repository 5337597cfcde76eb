import { UNITS, type Unit } from '@core/types';

/** One choice of a single-choice control. */
export interface Option<Value> {
  value: Value;
  label: string;
  /** How many things need attention behind this choice. */
  badgeCount?: number;
}

export interface SingleChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export const UNIT_OPTIONS: Option<Unit>[] = UNITS.map((unit) => ({ value: unit, label: unit }));
