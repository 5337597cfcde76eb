import { getDefaultConstructionSettings, isShorter } from '../../construction';
import type { ConstructionSettings, ParamDef, PlanParams } from '../../types';
import { layOutPlan } from '../layout/layOutPlan';
import type { PlanLayout } from '../layout/types';
import { resolveParams, type PlanTemplate, type ResolvedParams } from '../planTemplate';
import { getParamRange, type ParamError, type ParamErrorCode } from './paramError';
import { createViolationErrors } from './violationErrors';

export interface ValidationOptions {
  /** Default: the metric defaults. */
  construction?: ConstructionSettings;
}

function findValueErrorCode({ kind, min, max }: ParamDef, value: number): ParamErrorCode | null {
  if (!Number.isFinite(value)) return 'notANumber';
  if (isShorter(value, min) || isShorter(max, value)) return 'outOfRange';
  return kind === 'count' && !Number.isInteger(value) ? 'notAnInteger' : null;
}

/** The errors that each value has by itself, whatever the other params are. */
function findValueErrors(template: PlanTemplate, params: ResolvedParams): ParamError[] {
  const errors: ParamError[] = [];
  for (const paramDef of template.params) {
    const { key } = paramDef;
    const code = findValueErrorCode(paramDef, params[key]);
    if (!code) continue;
    const bound = params[key] > paramDef.max ? 'max' : 'min';
    const limit = code === 'outOfRange' ? paramDef[bound] : null;
    const inchLimit = code === 'outOfRange' ? getParamRange(paramDef, 'in')[bound] : null;
    errors.push({ code, keys: [key], key, bound, limit, inchLimit });
  }
  return errors;
}

/** The plan's layout, or null when `validateParams` would return an error. */
export function findValidLayout(
  template: PlanTemplate,
  params: PlanParams,
  settings: ConstructionSettings,
): PlanLayout | null {
  const resolved = resolveParams(template, params);
  if (findValueErrors(template, resolved).length > 0) return null;
  const layout = layOutPlan(template, resolved, settings);
  return layout.violations.length === 0 ? layout : null;
}

/** Empty when the plan can be built. Otherwise at most one error per param. */
export function validateParams(
  template: PlanTemplate,
  params: PlanParams,
  options: ValidationOptions = {},
): ParamError[] {
  const resolved = resolveParams(template, params);
  const valueErrors = findValueErrors(template, resolved);
  const [valueError] = valueErrors;
  if (!valueError) {
    const settings = options.construction ?? getDefaultConstructionSettings('mm');
    return createViolationErrors(template, layOutPlan(template, resolved, settings));
  }
  if (valueErrors.length > 1 || valueError.limit === null) return valueErrors;

  // The other params can make the real limit stricter than the end of the param's range.
  const { key, bound, limit } = valueError;
  const errorsAtLimit = validateParams(template, { ...params, [key]: limit }, options);
  return [errorsAtLimit.find((error) => error.key === key && error.bound === bound) ?? valueError];
}
