import type { ChoiceFieldDef, LengthLimits, ToolError } from './types';
import {
  defineFigure,
  getDefaultConstructionSettings,
  type MeasurementSystem,
} from '../construction';
import { materialNames } from '../theme';
import { MATERIALS, type ConstructionSettings, type Material } from '../types';

const ZERO_MM = defineFigure(0, 0);

export const PANEL_LIMITS: LengthLimits = {
  min: defineFigure(50, 2),
  max: defineFigure(3000, 120),
};
export const THICKNESS_LIMITS: LengthLimits = {
  min: defineFigure(3, 3 / 32),
  max: defineFigure(60, 2.5),
};

export function createLimitsUpTo(max: LengthLimits['max']): LengthLimits {
  return { min: ZERO_MM, max };
}

export function defineLengthField<Key extends string>(
  key: Key,
  label: string,
  limits: LengthLimits,
  hint?: string,
) {
  return { kind: 'length', key, label, limits, hint } as const;
}

export const MATERIAL_FIELD: ChoiceFieldDef<{ material: Material }> = {
  kind: 'choice',
  label: 'Material',
  options: MATERIALS.map((material) => ({ label: materialNames[material], values: { material } })),
};

export function getDefaultSettings(system: MeasurementSystem): ConstructionSettings {
  return getDefaultConstructionSettings(system === 'inch' ? 'in' : 'mm');
}

export function createToolError(fieldKey: string, message: string): ToolError {
  return { ok: false, fieldKey, message };
}
