import * as z from 'zod';

import { defineFigure, getUnitSystem, type MeasurementSystem } from '../construction';
import type { SheetSize, Unit } from '../types';
import { convertToMm, formatSize } from '../units';
import type { RunSettings } from './types';

export interface SheetPreset {
  name: string;
  size: SheetSize;
  /** The system that the sheet is sold in. */
  system: MeasurementSystem;
}

function definePreset(name: string, length: number, width: number, unit: Unit): SheetPreset {
  const size = { sheetLengthMm: convertToMm(length, unit), sheetWidthMm: convertToMm(width, unit) };
  return { name, size, system: getUnitSystem(unit) };
}

const EIGHT_BY_FOUR_FEET = definePreset('8 × 4 ft', 96, 48, 'in');

/** The first of each list is the default. */
const SHEET_PRESETS: Record<MeasurementSystem, [SheetPreset, ...SheetPreset[]]> = {
  metric: [
    definePreset('Standard', 2440, 1220, 'mm'),
    definePreset('Large', 2750, 1830, 'mm'),
    definePreset('Jumbo', 2800, 2070, 'mm'),
    EIGHT_BY_FOUR_FEET,
  ],
  inch: [
    EIGHT_BY_FOUR_FEET,
    definePreset('Oversize', 97, 49, 'in'),
    definePreset('Baltic birch', 60, 60, 'in'),
    definePreset('10 × 5 ft', 120, 60, 'in'),
  ],
};

const DEFAULT_KERF_MM = defineFigure(3, 1 / 8);
const DEFAULT_TRIM_MM = defineFigure(10, 3 / 8);

const sheetSizeSchema = z.object({ sheetLengthMm: z.number(), sheetWidthMm: z.number() });

export const runSettingsSchema = z.object({
  sheetSize: sheetSizeSchema,
  boardSheetSizes: z.record(z.string(), sheetSizeSchema),
  kerfMm: z.number(),
  trimMm: z.number(),
  grain: z.boolean(),
  simpleCuts: z.boolean(),
}) satisfies z.ZodType<RunSettings>;

export function getSheetPresets(unit: Unit): readonly SheetPreset[] {
  return SHEET_PRESETS[getUnitSystem(unit)];
}

export function getDefaultRunSettings(unit: Unit): RunSettings {
  const system = getUnitSystem(unit);
  return {
    sheetSize: SHEET_PRESETS[system][0].size,
    boardSheetSizes: {},
    kerfMm: DEFAULT_KERF_MM[system],
    trimMm: DEFAULT_TRIM_MM[system],
    grain: true,
    simpleCuts: false,
  };
}

export function getSheetSize(settings: RunSettings, boardKey: string): SheetSize {
  return settings.boardSheetSizes[boardKey] ?? settings.sheetSize;
}

export function isSameSheetSize(first: SheetSize, second: SheetSize): boolean {
  return first.sheetLengthMm === second.sheetLengthMm && first.sheetWidthMm === second.sheetWidthMm;
}

/** "2440 × 1220 mm". */
export function formatSheetSize({ sheetLengthMm, sheetWidthMm }: SheetSize, unit: Unit): string {
  return formatSize([sheetLengthMm, sheetWidthMm], unit, 'fine');
}
