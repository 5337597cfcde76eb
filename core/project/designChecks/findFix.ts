import { createCheckedDesign, type CheckedDesign } from './checkedDesign';
import { findFaults } from './findFaults';
import { DESIGN_CHECK_CODES, type DesignCheckCode, type DesignFix } from './types';
import { findNearestValue, type LimitBound } from '../../catalog';
import { DEFAULT_THICKNESS_MM, defineFigure, type Figure } from '../../construction';
import type { Material, ParamKey, SceneItem } from '../../types';

const FIX_LENGTH_STEP_MM = defineFigure(10, 1 / 2);
const THICK_BOARD_MM = defineFigure(25, 1);

/** `search` moves a param toward one of its bounds, as little as possible. */
type Strategy =
  | { kind: 'search'; key: ParamKey; toward: LimitBound }
  | { kind: 'carcassBoard'; material?: Material; minThicknessMm?: Figure }
  | { kind: 'frontMaterial'; material: Material };

const MORE_BAYS: Strategy = { kind: 'search', key: 'bayCount', toward: 'max' };
const NARROWER: Strategy = { kind: 'search', key: 'widthMm', toward: 'min' };
const WIDER: Strategy = { kind: 'search', key: 'widthMm', toward: 'max' };
const LOWER: Strategy = { kind: 'search', key: 'heightMm', toward: 'min' };
const TALLER: Strategy = { kind: 'search', key: 'heightMm', toward: 'max' };
const DEEPER: Strategy = { kind: 'search', key: 'depthMm', toward: 'max' };
const STIFFER: Strategy[] = [
  { kind: 'carcassBoard', minThicknessMm: DEFAULT_THICKNESS_MM },
  { kind: 'carcassBoard', minThicknessMm: THICK_BOARD_MM },
  { kind: 'carcassBoard', material: 'plywood' },
  { kind: 'carcassBoard', material: 'plywood', minThicknessMm: DEFAULT_THICKNESS_MM },
  { kind: 'carcassBoard', material: 'plywood', minThicknessMm: THICK_BOARD_MM },
];

/** In order of preference: changes that keep the outside size come first. */
const STRATEGIES: Record<DesignCheckCode, Strategy[]> = {
  shelfSag: [MORE_BAYS, ...STIFFER, NARROWER],
  topSag: [MORE_BAYS, ...STIFFER, NARROWER],
  // A wider opening turns one door into a pair.
  doorWiderThanHigh: [MORE_BAYS, TALLER, NARROWER, WIDER],
  doorTooHeavy: [{ kind: 'frontMaterial', material: 'plywood' }, NARROWER, LOWER],
  tooShallowForHangers: [DEEPER],
  railTooLong: [MORE_BAYS, NARROWER],
  drawerTooWide: [MORE_BAYS, DEEPER, NARROWER],
  tooTallForRoom: [LOWER],
};

export interface FixRequest {
  design: CheckedDesign;
  code: DesignCheckCode;
  /** Every check that `design` raises now, `code` included. */
  raisedCodes: readonly DesignCheckCode[];
}

export function applyDesignFix(item: SceneItem, fix: DesignFix): SceneItem {
  switch (fix.kind) {
    case 'param':
      return { ...item, params: { ...item.params, [fix.key]: fix.value } };
    case 'carcassBoard': {
      const { material, thicknessMm } = fix;
      return { ...item, material, params: { ...item.params, thicknessMm } };
    }
    case 'frontMaterial':
      return { ...item, frontMaterial: fix.material };
  }
}

/** The design after `fix`, or null when it could no longer be built. */
function previewFix({ design }: FixRequest, fix: DesignFix): CheckedDesign | null {
  return createCheckedDesign(applyDesignFix(design.item, fix), design.settings);
}

function createParamFix({ design }: FixRequest, key: ParamKey, value: number): DesignFix {
  return { kind: 'param', key, value, previousValue: design.layout.params[key] };
}

function searchParamFix(request: FixRequest, key: ParamKey, toward: LimitBound): DesignFix | null {
  const paramDef = request.design.template.params.find((candidate) => candidate.key === key);
  if (!paramDef) return null;
  const { params, system } = request.design.layout;
  const step = paramDef.kind === 'count' ? 1 : FIX_LENGTH_STEP_MM[system];
  // An unbuildable value also ends the search; `isEffective` then rejects it.
  const value = findNearestValue({ from: params[key], to: paramDef[toward], step }, (candidate) => {
    const fixed = previewFix(request, createParamFix(request, key, candidate));
    return fixed === null || findFaults(fixed, request.code).length === 0;
  });
  return value === null ? null : createParamFix(request, key, value);
}

function proposeFix(request: FixRequest, strategy: Strategy): DesignFix | null {
  switch (strategy.kind) {
    case 'search':
      return searchParamFix(request, strategy.key, strategy.toward);
    case 'carcassBoard': {
      const { item, layout } = request.design;
      const minThicknessMm = strategy.minThicknessMm?.[layout.system] ?? 0;
      return {
        kind: 'carcassBoard',
        material: strategy.material ?? item.material,
        thicknessMm: Math.max(layout.params.thicknessMm, minThicknessMm),
      };
    }
    case 'frontMaterial':
      return strategy;
  }
}

function isEffective(request: FixRequest, fix: DesignFix): boolean {
  const fixed = previewFix(request, fix);
  if (!fixed) return false;
  return DESIGN_CHECK_CODES.every((code) => {
    const mayRemain = code !== request.code && request.raisedCodes.includes(code);
    return mayRemain || findFaults(fixed, code).length === 0;
  });
}

export function findFix(request: FixRequest): DesignFix | null {
  for (const strategy of STRATEGIES[request.code]) {
    const fix = proposeFix(request, strategy);
    if (fix && isEffective(request, fix)) return fix;
  }
  return null;
}
