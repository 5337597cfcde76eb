import {
  DEFAULT_THICKNESS_MM,
  getUnitSystem,
  HINGED_THICKNESS_MM,
  MAX_DRAWER_UNIT_THICKNESS_MM,
  MAX_PANEL_THICKNESS_MM,
  MIN_CARCASS_THICKNESS_MM,
  type Figure,
} from '../construction';
import type {
  FinishId,
  Material,
  ParamDef,
  ParamKey,
  PlanCategory,
  PlanParams,
  SceneItem,
  Unit,
} from '../types';
import { convertToMm } from '../units';
import { hasDoor, hasFront, type PlanStructure, type Section } from './structure';

export type Appearance = Pick<
  SceneItem,
  'material' | 'finishId' | 'frontMaterial' | 'frontFinishId'
>;

/** A catalog plan. Its `Appearance` is what a new item starts with. */
export interface PlanTemplate extends Appearance {
  id: string;
  name: string;
  /** One sentence. */
  description: string;
  category: PlanCategory;
  isFree: boolean;
  /** Search terms that the name and description lack. */
  keywords: readonly string[];
  /** Incremented whenever the same params give different parts or hardware. */
  generatorVersion: number;
  params: ParamDef[];
  /** Round inch lengths, in millimetres, that replace the defaults in `params`. */
  inchDefaults: PlanParams;
  /** From the floor to the underside of a wall unit. Read it with `getMountingHeightMm`. */
  mountingHeightMm?: Figure;
  structure: PlanStructure;
}

/** A value for every key, whether or not the plan offers it. */
export type ResolvedParams = Record<ParamKey, number>;

type ParamRange = Pick<ParamDef, 'min' | 'max' | 'default'>;
/** Millimetres, with the default for a maker who works in inches. */
type LengthRange = ParamRange & { inches: number };

type DeclaredFields = 'id' | 'name' | 'description' | 'category' | 'keywords' | 'generatorVersion';

export interface PlanDeclaration extends Pick<
  PlanTemplate,
  DeclaredFields | 'mountingHeightMm' | 'structure'
> {
  isFree?: boolean;
  carcass: readonly [Material, FinishId];
  /** Default: as the carcass. */
  fronts?: readonly [Material, FinishId];
  width: LengthRange;
  height: LengthRange;
  depth: LengthRange;
  defaultThicknessMm?: Figure;
  drawerCount?: ParamRange;
  shelfCount?: ParamRange;
  bayCount?: ParamRange;
}

function getThicknessLimits({ bays }: PlanStructure): Pick<ParamDef, 'min' | 'max'> {
  if (bays.some(hasDoor)) return HINGED_THICKNESS_MM;
  const max = bays.some(hasFront) ? MAX_DRAWER_UNIT_THICKNESS_MM : MAX_PANEL_THICKNESS_MM;
  return { min: MIN_CARCASS_THICKNESS_MM, max };
}

/** Appends "per bay" to `noun` when the count can apply to several bays. */
function getCountLabel(
  noun: string,
  contents: readonly Section['content'][],
  { structure, bayCount }: PlanDeclaration,
): string {
  const countedBays = structure.bays.filter(({ sections }) =>
    sections.some(({ content, count }) => contents.includes(content) && count === undefined),
  );
  return bayCount || countedBays.length > 1 ? `${noun} per bay` : noun;
}

function createParamDefs(declaration: PlanDeclaration, thicknessMm: number): ParamDef[] {
  const thickness = { ...getThicknessLimits(declaration.structure), default: thicknessMm };
  const drawerLabel = getCountLabel('Drawers', ['drawers'], declaration);
  const shelfLabel = getCountLabel('Shelves', ['shelves', 'fixedShelves'], declaration);
  const rows: [ParamKey, string, ParamDef['kind'], ParamRange | undefined][] = [
    ['widthMm', 'Width', 'length', declaration.width],
    ['heightMm', 'Height', 'length', declaration.height],
    ['depthMm', 'Depth', 'length', declaration.depth],
    ['thicknessMm', 'Thickness', 'length', thickness],
    ['drawerCount', drawerLabel, 'count', declaration.drawerCount],
    ['shelfCount', shelfLabel, 'count', declaration.shelfCount],
    ['bayCount', 'Bays', 'count', declaration.bayCount],
  ];
  return rows.flatMap(([key, label, kind, range]) =>
    range ? [{ key, label, kind, min: range.min, max: range.max, default: range.default }] : [],
  );
}

export function createPlanTemplate(declaration: PlanDeclaration): PlanTemplate {
  const [material, finishId] = declaration.carcass;
  const [frontMaterial, frontFinishId] = declaration.fronts ?? declaration.carcass;
  const thicknessMm = declaration.defaultThicknessMm ?? DEFAULT_THICKNESS_MM;
  return {
    id: declaration.id,
    name: declaration.name,
    description: declaration.description,
    category: declaration.category,
    isFree: declaration.isFree ?? false,
    keywords: declaration.keywords,
    generatorVersion: declaration.generatorVersion,
    material,
    finishId,
    frontMaterial,
    frontFinishId,
    params: createParamDefs(declaration, thicknessMm.metric),
    inchDefaults: {
      widthMm: convertToMm(declaration.width.inches, 'in'),
      heightMm: convertToMm(declaration.height.inches, 'in'),
      depthMm: convertToMm(declaration.depth.inches, 'in'),
      thicknessMm: thicknessMm.inch,
    },
    mountingHeightMm: declaration.mountingHeightMm,
    structure: declaration.structure,
  };
}

export function getDefaultParams(template: PlanTemplate, unit: Unit): PlanParams {
  const params: PlanParams = {};
  for (const paramDef of template.params) params[paramDef.key] = paramDef.default;
  return unit === 'in' ? { ...params, ...template.inchDefaults } : params;
}

/** Fills missing params with their defaults and ignores keys that `template` does not offer. */
export function resolveParams(template: PlanTemplate, params: PlanParams): ResolvedParams {
  const resolved: ResolvedParams = {
    widthMm: 0,
    heightMm: 0,
    depthMm: 0,
    thicknessMm: 0,
    drawerCount: 0,
    shelfCount: 0,
    bayCount: template.structure.bays.length,
  };
  for (const paramDef of template.params) {
    resolved[paramDef.key] = params[paramDef.key] ?? paramDef.default;
  }
  return resolved;
}

/** The height at which a new item is placed in a room: 0 unless it hangs on the wall. */
export function getMountingHeightMm(template: PlanTemplate, unit: Unit): number {
  return template.mountingHeightMm?.[getUnitSystem(unit)] ?? 0;
}
