import type { SheetSize, Unit } from '../types';
import { formatLength } from '../units';
import { formatSheetSize, isSameSheetSize } from './settings';
import type { OptimizeRun, RunSettings } from './types';

/** "57%", with one decimal below 10: "0.5%". */
export function formatWastePct(wastePct: number): string {
  return `${Number(wastePct.toFixed(wastePct < 10 ? 1 : 0))}%`;
}

/** The size of every sheet of `run`, or null when its boards differ. */
export function findCommonSheetSize({ boards }: OptimizeRun): SheetSize | null {
  const [first] = boards;
  return first && boards.every((board) => isSameSheetSize(board, first)) ? first : null;
}

/** "2440 × 1220 mm · Grain on". */
export function describeSheetSettings(run: OptimizeRun, unit: Unit): string {
  const sheetSize = findCommonSheetSize(run);
  const grain = run.settings.grain ? 'Grain on' : 'Grain off';
  return sheetSize ? `${formatSheetSize(sheetSize, unit)} · ${grain}` : grain;
}

/** "Kerf 3 mm · Trim 10 mm · Simple cuts". */
export function describeSawSettings(
  { kerfMm, trimMm, simpleCuts }: RunSettings,
  unit: Unit,
): string {
  return [
    `Kerf ${formatLength(kerfMm, unit, 'exact')}`,
    trimMm > 0 ? `Trim ${formatLength(trimMm, unit, 'exact')}` : 'No trim',
    ...(simpleCuts ? ['Simple cuts'] : []),
  ].join(' · ');
}
