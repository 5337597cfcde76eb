import { createCutList, type BoardGroup } from '../cutList';
import { sumValues } from '../geometry';
import { findContentErrors, generateDesign, needsNewerApp } from '../project';
import { createLayoutInput } from '../sheetLayout';
import type { ProjectContent, SheetSettings, SheetSize } from '../types';
import { countSheets } from './countSheets';
import type { BoardQuantity, DesignQuantities } from './types';

export function getSheetSizeKey({ sheetLengthMm, sheetWidthMm }: SheetSize): string {
  return `${sheetLengthMm}x${sheetWidthMm}`;
}

function measureBoard(group: BoardGroup, settings: SheetSettings): BoardQuantity {
  const { boardKey, board, parts, panelCount } = group;
  const input = createLayoutInput(group, { ...settings, simpleCuts: false });
  const sheetSize = { sheetLengthMm: input.sheetLengthMm, sheetWidthMm: input.sheetWidthMm };
  const estimatedSheetCount = countSheets(input);
  const areaMm2 = sumValues(
    parts.map((part) => part.qty * Math.round(part.cutLengthMm * part.cutWidthMm)),
  );
  const fingerprint = [getSheetSizeKey(sheetSize), panelCount, areaMm2, estimatedSheetCount].join(
    ':',
  );
  return { boardKey, board, sheetSize, estimatedSheetCount, fingerprint };
}

/** Returns null if the design is empty, or if parts of it may be missing. */
export function measureDesign(
  content: Pick<ProjectContent, 'schemaVersion' | 'items' | 'settings'>,
  sheetSettings: SheetSettings,
): DesignQuantities | null {
  const isComplete = !needsNewerApp(content) && findContentErrors(content).length === 0;
  if (!isComplete || content.items.length === 0) return null;
  const cutList = createCutList(generateDesign(content), content.settings.construction);
  return {
    boards: cutList.boards.map((group) => measureBoard(group, sheetSettings)),
    edgeBands: cutList.edgeBands,
    hardware: cutList.hardware,
  };
}
