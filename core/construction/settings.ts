import type { ConstructionSettings, Unit } from '../types';
import { convertToMm } from '../units';

export const constructionSettingLimits = {
  backThicknessMm: { minMm: 3, maxMm: 12.7 },
  carcassBandMm: { minMm: 0.3, maxMm: 3.175 },
  frontBandMm: { minMm: 0.3, maxMm: 3.175 },
  frontGapMm: { minMm: 1.5, maxMm: 5 },
  drawerBoxThicknessMm: { minMm: 11.9, maxMm: 19.5 },
} as const;

const METRIC_SETTINGS: ConstructionSettings = {
  backThicknessMm: 6,
  carcassBandMm: 1,
  frontBandMm: 2,
  deductBands: true,
  frontGapMm: 3,
  drawerBoxThicknessMm: null,
  slideMount: 'side',
  slideLengthSystem: 'metric',
};

const INCH_SETTINGS: ConstructionSettings = {
  ...METRIC_SETTINGS,
  backThicknessMm: convertToMm(1 / 4, 'in'),
  carcassBandMm: convertToMm(1 / 32, 'in'),
  frontBandMm: convertToMm(1 / 16, 'in'),
  frontGapMm: convertToMm(1 / 8, 'in'),
  slideLengthSystem: 'inch',
};

export function getDefaultConstructionSettings(unit: Unit): ConstructionSettings {
  return unit === 'in' ? INCH_SETTINGS : METRIC_SETTINGS;
}
