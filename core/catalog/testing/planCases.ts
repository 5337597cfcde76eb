import fc from 'fast-check';

import { constructionSettingLimits, getDefaultConstructionSettings } from '../../construction';
import type { ConstructionSettings, ParamDef, PlanParams, Unit } from '../../types';
import { normalizeMm } from '../../units';
import { getDefaultParams, type PlanTemplate } from '../planTemplate';
import type { PlanCase } from './subject';
import { getParamRange } from '../validation/paramError';
import { validateParams } from '../validation/validateParams';

const INCH_32ND_MM = 25.4 / 32;

function createMultipleArbitrary(min: number, max: number, step: number) {
  return fc
    .integer({ min: Math.ceil(min / step), max: Math.floor(max / step) })
    .map((stepCount) => normalizeMm(stepCount * step));
}

function createSettingArbitrary(key: keyof typeof constructionSettingLimits, stepMm: number) {
  const { minMm, maxMm } = constructionSettingLimits[key];
  return createMultipleArbitrary(minMm, maxMm, stepMm);
}

function createCaseArbitrary(template: PlanTemplate, stepMm: number, systems: string[]) {
  const createParamEntry = ({ key, kind, min, max }: ParamDef) => [
    key,
    createMultipleArbitrary(min, max, kind === 'count' ? 1 : stepMm),
  ];
  return fc.record({
    params: fc.record(Object.fromEntries(template.params.map(createParamEntry))),
    construction: fc.record({
      measurementSystem: fc.constantFrom(...systems),
      backThicknessMm: createSettingArbitrary('backThicknessMm', stepMm),
      carcassBandMm: createSettingArbitrary('carcassBandMm', stepMm),
      frontBandMm: createSettingArbitrary('frontBandMm', stepMm),
      deductBands: fc.boolean(),
      frontGapMm: createSettingArbitrary('frontGapMm', stepMm),
      drawerBoxThicknessMm: fc.option(createSettingArbitrary('drawerBoxThicknessMm', stepMm), {
        freq: 2,
      }),
      slideMount: fc.constantFrom('side', 'undermount'),
      slideLengthSystem: fc.constantFrom(...systems),
    }),
  }) as fc.Arbitrary<Omit<PlanCase, 'template'>>;
}

/** In-range params and settings: in whole mm, in 32nds of an inch, or mixed. Some are invalid. */
export function createInputArbitrary(template: PlanTemplate) {
  return fc.oneof(
    createCaseArbitrary(template, 1, ['metric']),
    createCaseArbitrary(template, INCH_32ND_MM, ['inch']),
    createCaseArbitrary(template, 0.1, ['metric', 'inch']),
  );
}

/** Follows the limits in the errors, as a maker would. Throws when they lead to no valid params. */
export function repairParams(
  template: PlanTemplate,
  params: PlanParams,
  construction: ConstructionSettings,
) {
  const limitField = construction.measurementSystem === 'inch' ? 'inchLimit' : 'limit';
  let repaired = params;
  for (let attempt = 0; attempt <= template.params.length; attempt++) {
    const [error] = validateParams(template, repaired, { construction });
    if (!error) return repaired as PlanCase['params'];
    if (error[limitField] === null) break;
    repaired = { ...repaired, [error.key]: error[limitField] };
  }
  throw new Error(`no limit repairs params of ${template.id}: ${JSON.stringify(params)}`);
}

/** The defaults, and every combination of mins and maxes, each moved to its nearest valid value. */
export function listLimitCases(template: PlanTemplate, unit: Unit): PlanCase[] {
  const construction = getDefaultConstructionSettings(unit);
  let corners: PlanParams[] = [{}];
  for (const paramDef of template.params) {
    const limits = Object.values(getParamRange(paramDef, unit));
    corners = corners.flatMap((corner) =>
      limits.map((limit) => ({ ...corner, [paramDef.key]: limit })),
    );
  }
  return [getDefaultParams(template, unit), ...corners].map((corner) => {
    const params = repairParams(template, corner, construction);
    return { template, params, construction };
  });
}
