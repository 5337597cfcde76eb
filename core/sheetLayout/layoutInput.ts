import type { Layout, LayoutInput } from '../optimizer';
import { getSheetSize } from './settings';
import type { BoardLayout, BoardParts, RunSettings } from './types';

function getSheetInput(settings: RunSettings, boardKey: string): Omit<LayoutInput, 'parts'> {
  const { kerfMm, trimMm, grain } = settings;
  return { ...getSheetSize(settings, boardKey), kerfMm, trimMm, grain };
}

/** The optimizer's input for one board, at cut sizes. */
export function createLayoutInput(
  { boardKey, parts }: BoardParts,
  settings: RunSettings,
): LayoutInput {
  return {
    ...getSheetInput(settings, boardKey),
    parts: parts.map((part) => ({
      id: part.id,
      label: part.code,
      lengthMm: part.cutLengthMm,
      widthMm: part.cutWidthMm,
      qty: part.qty,
      grainLocked: part.grainLocked,
    })),
  };
}

export function createBoardLayout(
  { boardKey, board, parts }: BoardParts,
  settings: RunSettings,
  layout: Layout,
): BoardLayout {
  return { boardKey, board, parts, ...getSheetInput(settings, boardKey), layout };
}
