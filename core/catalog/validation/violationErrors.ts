import type { ParamDef, ParamKey, Unit } from '../../types';
import { layOutPlan } from '../layout/layOutPlan';
import type { PlanLayout, ViolationCode } from '../layout/types';
import type { PlanTemplate } from '../planTemplate';
import { findNearestValue } from './findNearestValue';
import { getParamResolution, type LimitBound, type ParamError } from './paramError';

/** The params that can clear each violation, and the bound that it puts on them. */
const VIOLATED_BOUNDS: Record<ViolationCode, Partial<Record<ParamKey, LimitBound>>> = {
  bayTooNarrow: { bayCount: 'max', widthMm: 'min', thicknessMm: 'max' },
  bayTooWide: { bayCount: 'min', widthMm: 'max' },
  kneeSpaceTooNarrow: { widthMm: 'min', thicknessMm: 'max' },
  doorTooNarrow: { bayCount: 'max', widthMm: 'min', depthMm: 'max', thicknessMm: 'max' },
  doorTooLow: { drawerCount: 'max', heightMm: 'min' },
  drawersTooLow: { drawerCount: 'max', heightMm: 'min', thicknessMm: 'max' },
  drawersTooHigh: { drawerCount: 'min', heightMm: 'max' },
  noSlideFits: { depthMm: 'min', thicknessMm: 'max' },
  shelvesTooClose: { shelfCount: 'max', drawerCount: 'max', heightMm: 'min', thicknessMm: 'max' },
  hangingTooLow: { drawerCount: 'max', heightMm: 'min', thicknessMm: 'max' },
};

/** Searches for the limit by laying the plan out again, so the limit is known to be accepted. */
function createViolationError(
  template: PlanTemplate,
  { params, settings, violations }: PlanLayout,
  paramDef: ParamDef,
): ParamError | null {
  const { key } = paramDef;
  const code = violations.find((violation) => VIOLATED_BOUNDS[violation][key]);
  const bound = code && VIOLATED_BOUNDS[code][key];
  if (!code || !bound) return null;

  const isWithinBound = (value: number) =>
    layOutPlan(template, { ...params, [key]: value }, settings).violations.every(
      (violation) => VIOLATED_BOUNDS[violation][key] !== bound,
    );
  const to = bound === 'min' ? paramDef.max : paramDef.min;
  const findLimit = (from: number, unit: Unit) =>
    findNearestValue({ from, to, step: getParamResolution(paramDef, unit) }, isWithinBound);

  const limit = findLimit(params[key], 'mm');
  // The exact limit lies within one metric step outside `limit`.
  const outwardStep = (bound === 'min' ? -1 : 1) * getParamResolution(paramDef, 'mm');
  const inchLimit = limit === null ? null : findLimit(limit + outwardStep, 'in');
  const keys = template.params.map((other) => other.key).filter((k) => VIOLATED_BOUNDS[code][k]);
  return { code, keys, key, bound, limit, inchLimit };
}

/** One error per param that can clear a violation of `layout`, counts before lengths. */
export function createViolationErrors(template: PlanTemplate, layout: PlanLayout): ParamError[] {
  const counts = template.params.filter(({ kind }) => kind === 'count');
  const lengths = template.params.filter(({ kind }) => kind === 'length');
  const errors = [...counts, ...lengths].flatMap(
    (paramDef) => createViolationError(template, layout, paramDef) ?? [],
  );
  const errorsWithLimit = errors.filter(({ limit }) => limit !== null);
  return errorsWithLimit.length > 0 ? errorsWithLimit : errors;
}
