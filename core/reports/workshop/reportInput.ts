import countBy from 'lodash/countBy';

import type { CutList, CutPart } from '../../cutList';
import {
  getSheetPanels,
  isRunCurrent,
  listSheets,
  type OptimizeRun,
  type RunSheet,
} from '../../sheetLayout';
import type { Design, LengthDisplay } from '../../types';
import type { PaperSize } from '../pdf';

export interface ReportInput {
  projectName: string;
  design: Design;
  cutList: CutList;
  /** Must be current for `cutList`. */
  run: OptimizeRun;
  display: LengthDisplay;
  paperSize: PaperSize;
  date: Date;
}

export interface SheetParts {
  sheet: RunSheet;
  /** In code order. Each `qty` counts the part's panels on this sheet. */
  parts: CutPart[];
}

export function listSheetParts({ run, cutList }: ReportInput): SheetParts[] {
  if (!isRunCurrent(run, cutList)) throw new Error('run is not a layout of cutList');
  const entriesByCode = new Map(cutList.parts.map((part, index) => [part.code, { part, index }]));
  return listSheets(run).map((sheet) => {
    const qtyByCode = countBy(getSheetPanels(sheet), ({ part }) => part.code);
    const parts = Object.keys(qtyByCode)
      .flatMap((code) => entriesByCode.get(code) ?? [])
      .sort((first, second) => first.index - second.index)
      .map(({ part }) => ({ ...part, qty: qtyByCode[part.code] ?? 0 }));
    return { sheet, parts };
  });
}
