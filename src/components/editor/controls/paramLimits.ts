import {
  findNearestValue,
  findParamError,
  findValidLayout,
  resolveParams,
  validateParams,
  type ParamError,
  type PlanTemplate,
} from '@core/catalog';
import { defineFigure, getUnitSystem } from '@core/construction';
import type { ConstructionSettings, ParamKey, PlanParams, Unit } from '@core/types';

const SIZE_SLIDER_STEP_MM = defineFigure(10, 1 / 2);
const THICKNESS_SLIDER_STEP_MM = defineFigure(0.5, 1 / 32);

/** Everything that decides which values a param accepts. */
export interface ParamContext {
  template: PlanTemplate;
  params: PlanParams;
  construction: ConstructionSettings;
}

export function getSliderStepMm(key: ParamKey, unit: Unit): number {
  const stepMm = key === 'thicknessMm' ? THICKNESS_SLIDER_STEP_MM : SIZE_SLIDER_STEP_MM;
  return stepMm[getUnitSystem(unit)];
}

export function findValueError(
  { template, params, construction }: ParamContext,
  key: ParamKey,
  value: number,
): ParamError | undefined {
  const errors = validateParams(template, { ...params, [key]: value }, { construction });
  return findParamError(errors, key);
}

/** The valid multiple of `step` nearest to `value`, searching back to the param's current value. */
export function findLastValidValue(
  { template, params, construction }: ParamContext,
  key: ParamKey,
  value: number,
  step: number,
): number {
  const currentValue = resolveParams(template, params)[key];
  const isValid = (candidate: number) =>
    findValidLayout(template, { ...params, [key]: candidate }, construction) !== null;
  return findNearestValue({ from: value, to: currentValue, step }, isValid) ?? currentValue;
}
