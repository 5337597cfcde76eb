import {
  ceilToStep,
  defineFigure,
  floorToStep,
  getUnitSystem,
  SIZE_STEP_MM,
} from '../../construction';
import type { ParamDef, ParamKey, Unit } from '../../types';
import type { ViolationCode } from '../layout/types';

export type LimitBound = 'min' | 'max';
export type ParamErrorCode = 'notANumber' | 'notAnInteger' | 'outOfRange' | ViolationCode;

export interface ParamError {
  code: ParamErrorCode;
  /** Every param that contributes to the error. */
  keys: ParamKey[];
  /** The param that `bound` and the limits apply to. */
  key: ParamKey;
  bound: LimitBound;
  /** The nearest accepted value, in mm or as a count; null when no value of `key` alone helps. */
  limit: number | null;
  /** Like `limit` and also in mm, but a value that an inch fraction states exactly. */
  inchLimit: number | null;
}

const THICKNESS_STEP_MM = defineFigure(0.1, 1 / 32);

/** The smallest difference between two values of the param that `unit` shows. */
export function getParamResolution({ key, kind }: ParamDef, unit: Unit): number {
  if (kind === 'count') return 1;
  return (key === 'thicknessMm' ? THICKNESS_STEP_MM : SIZE_STEP_MM)[getUnitSystem(unit)];
}

/** The param's min and max, rounded inward so that both are in range as `unit` shows them. */
export function getParamRange(paramDef: ParamDef, unit: Unit): Record<LimitBound, number> {
  const step = getParamResolution(paramDef, unit);
  return { min: ceilToStep(paramDef.min, step), max: floorToStep(paramDef.max, step) };
}

/** The error to show beside the field `editedKey`: its own limit where it has one. */
export function findParamError(
  errors: readonly ParamError[],
  editedKey: ParamKey,
): ParamError | undefined {
  return errors.find((error) => error.key === editedKey) ?? errors[0];
}
