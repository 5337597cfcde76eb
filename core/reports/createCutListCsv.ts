import Papa from 'papaparse';

import {
  CUT_PRECISION,
  formatGroove,
  getEdgeName,
  hasBands,
  type CutList,
  type CutPart,
} from '../cutList';
import { sumValues } from '../geometry';
import { finishes, materialNames } from '../theme';
import { EDGE_KEYS, type Unit } from '../types';
import { formatLengthValue, type LengthPrecision } from '../units';

export interface CsvOptions {
  unit: Unit;
  /** The device's. Where it is a comma, spreadsheets expect semicolons between cells. */
  decimalSeparator: string;
}

type CsvColumn = [header: string, getCell: (part: CutPart) => string];

/** Without it Excel reads UTF-8 as the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** "23 5/8" to 23.625, because spreadsheets read a fraction as a date. */
function convertToDecimal(displayedValue: string): number {
  const terms = displayedValue.split(' ').map((term) => {
    const [numerator, denominator = '1'] = term.split('/');
    return Number(numerator) / Number(denominator);
  });
  return sumValues(terms);
}

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

function createColumns(unit: Unit, usesDecimalComma: boolean): CsvColumn[] {
  // Converting the displayed text keeps each cell equal to the screen and the PDF.
  const createFormatter = (precision: LengthPrecision) => (lengthMm: number) => {
    const text = String(convertToDecimal(formatLengthValue(lengthMm, unit, precision)));
    return usesDecimalComma ? text.replace('.', ',') : text;
  };
  const formatSize = createFormatter(CUT_PRECISION);
  const formatExactly = createFormatter('exact');

  return [
    ['Code', (part) => part.code],
    ['Cabinet', (part) => part.itemName],
    ['Label', (part) => part.label],
    ['Quantity', (part) => String(part.qty)],
    [`Finished length (${unit})`, (part) => formatSize(part.lengthMm)],
    [`Finished width (${unit})`, (part) => formatSize(part.widthMm)],
    [`Cut length (${unit})`, (part) => formatSize(part.cutLengthMm)],
    [`Cut width (${unit})`, (part) => formatSize(part.cutWidthMm)],
    [`Thickness (${unit})`, (part) => formatExactly(part.thicknessMm)],
    ['Material', (part) => materialNames[part.material]],
    ['Finish', (part) => finishes[part.finishId].name],
    ...EDGE_KEYS.map((edgeKey): CsvColumn => [
      `Band ${getEdgeName(edgeKey)}`,
      (part) => formatBoolean(part.edges[edgeKey]),
    ]),
    ['Band finish', (part) => (hasBands(part) ? finishes[part.edgeBand.finishId].name : '')],
    [
      `Band thickness (${unit})`,
      (part) => (hasBands(part) ? formatExactly(part.edgeBand.thicknessMm) : ''),
    ],
    ['Grain locked', (part) => formatBoolean(part.grainLocked)],
    [
      `Groove (${unit})`,
      (part) => part.grooves.map((groove) => formatGroove(groove, formatExactly)).join(' and '),
    ],
  ];
}

/** A header row, then one row per part, board by board. */
export function createCutListCsv(cutList: CutList, { unit, decimalSeparator }: CsvOptions): string {
  const usesDecimalComma = decimalSeparator === ',';
  const columns = createColumns(unit, usesDecimalComma);
  const partRows = cutList.boards
    .flatMap((board) => board.parts)
    .map((part) => columns.map(([, getCell]) => getCell(part)));
  const text = Papa.unparse([columns.map(([header]) => header), ...partRows], {
    delimiter: usesDecimalComma ? ';' : ',',
    escapeFormulae: FORMULA_PREFIX,
  });
  return BYTE_ORDER_MARK + text;
}
