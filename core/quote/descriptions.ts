import {
  describeBoard,
  describeBoardMaterial,
  describeEdgeBand,
  describeHardware,
  formatCount,
} from '../cutList';
import { finishes } from '../theme';
import type { Unit } from '../types';
import { formatLength, formatSizeValues } from '../units';
import { formatFactor } from './numberInput';
import type { LineSubject, PriceUnit, QuoteCalculation } from './types';

export const priceUnitNames: Record<PriceUnit, string> = {
  sheet: 'per sheet',
  m: 'per metre',
  ft: 'per foot',
  each: 'each',
  pair: 'per pair',
  hundred: 'per 100',
  hour: 'per hour',
};

export function describeLine(line: LineSubject, unit: Unit): string {
  switch (line.kind) {
    case 'sheet':
      return describeBoard(line.board, unit);
    case 'band':
      return describeEdgeBand(line.edgeBand, unit);
    case 'hardware':
      return describeHardware(line, unit);
    case 'labour':
      return 'Labour rate';
    case 'extra':
      return line.name;
  }
}

/** `describeLine` in two short lines, for a narrow row. A sheet's subtitle adds its size. */
export function getLineHeading(
  line: LineSubject,
  unit: Unit,
): { title: string; subtitle?: string } {
  if (line.kind === 'sheet') {
    const { sheetLengthMm, sheetWidthMm } = line.sheetSize;
    const thickness = formatLength(line.board.thicknessMm, unit, 'exact');
    const size = formatSizeValues([sheetLengthMm, sheetWidthMm], unit, 'fine');
    return { title: describeBoardMaterial(line.board), subtitle: `${thickness} · ${size}` };
  }
  if (line.kind === 'hardware' && line.lengthMm !== undefined) {
    return { title: line.label, subtitle: `${formatLength(line.lengthMm, unit)} long` };
  }
  if (line.kind === 'band') {
    const { finishId, thicknessMm } = line.edgeBand;
    const subtitle = `${formatLength(thicknessMm, unit, 'exact')} thick`;
    return { title: `${finishes[finishId].name} band`, subtitle };
  }
  return { title: describeLine(line, unit) };
}

/** "2.5 sheets", "3.4 m", "16 pieces". */
export function describeQuantity(
  quantity: number,
  priceUnit: PriceUnit,
  decimalSeparator: string,
): string {
  const text = formatFactor(quantity, decimalSeparator);
  if (priceUnit === 'm' || priceUnit === 'ft') return `${text} ${priceUnit}`;
  const noun = priceUnit === 'each' || priceUnit === 'hundred' ? 'piece' : priceUnit;
  return `${text} ${noun}${quantity === 1 ? '' : 's'}`;
}

/** Why a calculation has no totals. */
export function describeMissingTotal({ missingCount }: QuoteCalculation): string {
  return missingCount > 0
    ? `${formatCount(missingCount, 'line')} to price`
    : 'The total is too large';
}
