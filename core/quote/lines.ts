import { ceilToStep } from '../construction';
import type { EdgeBandTotal, HardwareTotal } from '../cutList';
import { sumValues } from '../geometry';
import type { HardwareKind, PricedLengthUnit, Quote } from '../types';
import { MM_PER_FOOT, MM_PER_METRE } from '../units';
import { multiplyAmount } from './arithmetic';
import { getSheetSizeKey } from './quantities';
import type { BoardQuantity, DesignQuantities, PriceUnit, QuoteLine, UnpricedLine } from './types';

const MM_PER_LENGTH_UNIT: Record<PricedLengthUnit, number> = { m: MM_PER_METRE, ft: MM_PER_FOOT };

/** Cut to length, so one price serves every size of the design. */
const KINDS_PRICED_BY_LENGTH: readonly HardwareKind[] = ['hangingRail', 'worktop'];

/** A single screw or pin costs too few minor units to be priced accurately. */
const HARDWARE_PRICE_UNITS: Partial<Record<HardwareKind, PriceUnit>> = {
  slide: 'pair',
  screw: 'hundred',
  shelfPin: 'hundred',
};

/** Rounded up to a tenth, like the cut list's length to order. */
function getLengthQuantity(lengthMm: number, lengthUnit: PricedLengthUnit): number {
  const stepMm = MM_PER_LENGTH_UNIT[lengthUnit] / 10;
  return Math.round(ceilToStep(lengthMm, stepMm) / stepMm) / 10;
}

function createSheetLine(boardQuantity: BoardQuantity, quote: Quote): UnpricedLine {
  const { boardKey, sheetSize, estimatedSheetCount, fingerprint } = boardQuantity;
  const override = quote.sheetCountOverrides[boardKey];
  const isStale = override !== undefined && override.fingerprint !== fingerprint;
  return {
    ...boardQuantity,
    kind: 'sheet',
    key: `sheet:${boardKey}:${getSheetSizeKey(sheetSize)}`,
    priceUnit: 'sheet',
    quantity: isStale ? null : (override?.sheetCount ?? estimatedSheetCount),
    staleSheetCount: isStale ? override.sheetCount : null,
  };
}

function createBandLine(total: EdgeBandTotal, lengthUnit: PricedLengthUnit): UnpricedLine {
  return {
    kind: 'band',
    key: `band:${total.bandKey}:${lengthUnit}`,
    edgeBand: total.edgeBand,
    priceUnit: lengthUnit,
    quantity: getLengthQuantity(total.orderLengthMm, lengthUnit),
  };
}

function createCountedHardwareLine(total: HardwareTotal): UnpricedLine {
  const priceUnit = HARDWARE_PRICE_UNITS[total.kind] ?? 'each';
  return {
    kind: 'hardware',
    key: `hardware:${total.hardwareKey}:${priceUnit}`,
    hardwareKind: total.kind,
    label: total.label,
    lengthMm: total.lengthMm,
    priceUnit,
    quantity: total.qty,
  };
}

function listHardwareLines(
  hardware: HardwareTotal[],
  lengthUnit: PricedLengthUnit,
): UnpricedLine[] {
  const countedLines = hardware
    .filter(({ kind }) => !KINDS_PRICED_BY_LENGTH.includes(kind))
    .map(createCountedHardwareLine);
  const lengthLines = KINDS_PRICED_BY_LENGTH.flatMap((hardwareKind): UnpricedLine[] => {
    const totals = hardware.filter(({ kind }) => kind === hardwareKind);
    const label = totals[0]?.label;
    if (label === undefined) return [];
    const totalLengthMm = sumValues(totals.map(({ qty, lengthMm = 0 }) => qty * lengthMm));
    const quantity = getLengthQuantity(totalLengthMm, lengthUnit);
    const key = `hardware:${label}:${lengthUnit}`;
    return [{ kind: 'hardware', key, hardwareKind, label, priceUnit: lengthUnit, quantity }];
  });
  return [...countedLines, ...lengthLines];
}

function getLineAmount(line: UnpricedLine, unitPriceMinor: number | null): number | null {
  if (line.quantity === 0) return 0;
  if (line.quantity === null || unitPriceMinor === null) return null;
  return multiplyAmount(unitPriceMinor, line.quantity, line.priceUnit === 'hundred' ? 100 : 1);
}

function priceLine(line: UnpricedLine, unitPriceMinor: number | null): QuoteLine {
  return { ...line, unitPriceMinor, amountMinor: getLineAmount(line, unitPriceMinor) };
}

/** Sheets, edge band, hardware, labour and extra lines, in that order. */
export function listQuoteLines(quantities: DesignQuantities, quote: Quote): QuoteLine[] {
  const standardLines: UnpricedLine[] = [
    ...quantities.boards.map((boardQuantity) => createSheetLine(boardQuantity, quote)),
    ...quantities.edgeBands.map((total) => createBandLine(total, quote.lengthUnit)),
    ...listHardwareLines(quantities.hardware, quote.lengthUnit),
    { kind: 'labour', key: 'labour:hour', priceUnit: 'hour', quantity: quote.labourHours },
  ];
  return [
    ...standardLines.map((line) => priceLine(line, quote.unitPricesMinor[line.key] ?? null)),
    ...quote.extraLines.map(({ id, name, amountMinor }) =>
      priceLine({ kind: 'extra', key: id, name, priceUnit: 'each', quantity: 1 }, amountMinor),
    ),
  ];
}
