import type { ConstructionSettings, Unit } from '../types';
import { convertToMm } from '../units';
import { getUnitSystem, type MeasurementSystem } from './measurementSystem';

export const constructionSettingLimits = {
  backThicknessMm: { minMm: 3, maxMm: 12.7 },
  carcassBandMm: { minMm: 0.3, maxMm: 3.175 },
  frontBandMm: { minMm: 0.3, maxMm: 3.175 },
  frontGapMm: { minMm: 1.5, maxMm: 5 },
  drawerBoxThicknessMm: { minMm: 11.9, maxMm: 19.5 },
} as const;

const METRIC_SETTINGS: ConstructionSettings = {
  measurementSystem: 'metric',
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
  measurementSystem: 'inch',
  backThicknessMm: convertToMm(1 / 4, 'in'),
  carcassBandMm: convertToMm(1 / 32, 'in'),
  frontBandMm: convertToMm(1 / 16, 'in'),
  frontGapMm: convertToMm(1 / 8, 'in'),
  slideLengthSystem: 'inch',
};

const DEFAULT_SETTINGS = { metric: METRIC_SETTINGS, inch: INCH_SETTINGS };

export function getDefaultConstructionSettings(unit: Unit): ConstructionSettings {
  return DEFAULT_SETTINGS[getUnitSystem(unit)];
}

/** Each setting at its default takes the default of `system`. The maker's own values are kept. */
export function convertConstructionSettings(
  settings: ConstructionSettings,
  system: MeasurementSystem,
): ConstructionSettings {
  function convertSetting<Key extends keyof ConstructionSettings>(key: Key) {
    const isDefault = settings[key] === DEFAULT_SETTINGS[settings.measurementSystem][key];
    return isDefault ? DEFAULT_SETTINGS[system][key] : settings[key];
  }
  return {
    ...settings,
    measurementSystem: system,
    backThicknessMm: convertSetting('backThicknessMm'),
    carcassBandMm: convertSetting('carcassBandMm'),
    frontBandMm: convertSetting('frontBandMm'),
    frontGapMm: convertSetting('frontGapMm'),
    slideLengthSystem: convertSetting('slideLengthSystem'),
  };
}
