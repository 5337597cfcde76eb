export const PLAN_CATEGORIES = [
  'closet',
  'wardrobe',
  'cabinet',
  'drawerUnit',
  'shoeRack',
  'shelving',
  'other',
] as const;
export type PlanCategory = (typeof PLAN_CATEGORIES)[number];

export const PARAM_KEYS = [
  'widthMm',
  'heightMm',
  'depthMm',
  'thicknessMm',
  'drawerCount',
  'shelfCount',
  'bayCount',
] as const;
export type ParamKey = (typeof PARAM_KEYS)[number];

/** A missing key takes the default of its `ParamDef`. */
export type PlanParams = Partial<Record<ParamKey, number>>;

export interface ParamDef {
  key: ParamKey;
  label: string;
  kind: 'length' | 'count';
  min: number;
  max: number;
  default: number;
}
