import { CUT_PRECISION, describeBoard } from '../cutList';
import type { Cut } from '../optimizer';
import type { Unit } from '../types';
import { formatLengthValue, formatSize } from '../units';
import { getLayoutSheet, getSheetPanels, listSheets } from './sheets';
import type { RunSheet, SheetPanel } from './sheets';
import type { OptimizeRun } from './types';

export interface CutStep {
  /** The steps of one sheet share this object. */
  sheet: RunSheet;
  /** Among the cuts of `sheet`. */
  cutIndex: number;
  cut: Cut;
}

export interface CutStepText {
  /** What `measurement` is. */
  measurementLabel: string;
  /** Without the unit. */
  measurement: string;
  instruction: string;
  /** What the cut leaves, for when it completes no panel. */
  result: string;
}

/** Every cut of `run` in sawing order, sheet by sheet. */
export function listCutSteps(run: OptimizeRun): CutStep[] {
  return listSheets(run).flatMap((sheet) =>
    getLayoutSheet(sheet).cuts.map((cut, cutIndex) => ({ sheet, cutIndex, cut })),
  );
}

/** The panels that are at their cut size once this cut is made. */
export function getFinishedPanels({ sheet, cut }: CutStep): SheetPanel[] {
  return getSheetPanels(sheet).filter(({ placementIndex }) =>
    cut.finishedPlacementIndexes.includes(placementIndex),
  );
}

export function describeCutStep({ sheet, cut, cutIndex }: CutStep, unit: Unit): CutStepText {
  const { sizeXMm, sizeYMm } = cut.piece;
  const isRip = cut.direction === 'rip';
  const measurement = formatLengthValue(cut.fenceMm, unit, CUT_PRECISION);
  const pieceSize = formatSize([sizeXMm, sizeYMm], unit, CUT_PRECISION);
  const piece = cutIndex === 0 || cut.kind === 'trim' ? 'the sheet' : `the ${pieceSize} piece`;
  const preparation =
    cutIndex === 0 ? `New sheet: ${describeBoard(sheet.boardLayout.board, unit)}.\n` : '';

  if (cut.kind === 'trim') {
    return {
      measurementLabel: 'Take off, kerf included',
      measurement,
      instruction: `${preparation}Trim one ${isRip ? 'side' : 'end'} of ${piece}.`,
      result: 'A clean edge to run against the fence',
    };
  }
  const resultSizeMm = isRip ? [sizeXMm, cut.fenceMm] : [cut.fenceMm, sizeYMm];
  return {
    measurementLabel: 'Set the fence to',
    measurement,
    instruction: `${preparation}${isRip ? 'Rip' : 'Crosscut'} ${piece}.`,
    result: `${formatSize(resultSizeMm, unit, CUT_PRECISION)}, to cut again later`,
  };
}
