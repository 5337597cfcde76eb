import type { BoardGroup, CutList, CutPart } from '../cutList';
import { MAX_PANEL_COUNT, validateLayoutInput, type LayoutInputIssue } from '../optimizer';
import type { Board, SheetSize } from '../types';
import { createLayoutInput } from './layoutInput';
import { getSheetSize } from './settings';
import type { RunSettings } from './types';

export type SettingProblem = Extract<
  LayoutInputIssue,
  { code: 'invalidSheetSize' | 'invalidKerf' | 'invalidTrim' }
>;

export interface OversizeProblem {
  code: 'oversizeParts';
  board: Board;
  parts: CutPart[];
  sheetSize: SheetSize;
  usableSize: SheetSize;
  trimMm: number;
  /** Whether every one of `parts` would fit an untrimmed sheet. */
  fitsWithoutTrim: boolean;
  /** Whether every one of `parts` would fit if it could be turned across the grain. */
  fitsWithoutGrain: boolean;
}

/** Why a run cannot start. */
export type RunProblem =
  | SettingProblem
  | OversizeProblem
  | { code: 'emptyProject' }
  | { code: 'uncuttableParts'; parts: CutPart[] }
  | { code: 'tooManyPanels'; panelCount: number; maxPanelCount: number };

function findBoardProblems(group: BoardGroup, settings: RunSettings): RunProblem[] {
  function selectParts(entries: readonly { partId: string }[]): CutPart[] {
    const partIds = new Set(entries.map(({ partId }) => partId));
    return group.parts.filter((part) => partIds.has(part.id));
  }

  return validateLayoutInput(createLayoutInput(group, settings)).map((issue) => {
    if (issue.code === 'invalidParts') {
      return { code: 'uncuttableParts', parts: selectParts(issue.parts) };
    }
    if (issue.code !== 'oversizeParts') return issue;
    return {
      code: 'oversizeParts',
      board: group.board,
      parts: selectParts(issue.parts),
      sheetSize: getSheetSize(settings, group.boardKey),
      usableSize: { sheetLengthMm: issue.usableLengthMm, sheetWidthMm: issue.usableWidthMm },
      trimMm: issue.trimMm,
      fitsWithoutTrim: issue.parts.every((part) => part.fitsWithoutTrim),
      fitsWithoutGrain: issue.parts.every((part) => part.fitsWithoutGrainLock),
    };
  });
}

export function findRunProblems(cutList: CutList, settings: RunSettings): RunProblem[] {
  const { panelCount } = cutList;
  if (panelCount === 0) return [{ code: 'emptyProject' }];
  if (panelCount > MAX_PANEL_COUNT) {
    return [{ code: 'tooManyPanels', panelCount, maxPanelCount: MAX_PANEL_COUNT }];
  }
  const problems = cutList.boards.flatMap((group) => findBoardProblems(group, settings));
  // Every board reports an invalid setting, and one report of it is enough.
  return problems.filter(
    (problem) =>
      'parts' in problem || problem === problems.find(({ code }) => code === problem.code),
  );
}

/** The problem with `code` that the default sheet size, the kerf or the trim has, if any. */
export function findSettingProblem(
  code: SettingProblem['code'],
  { sheetSize, kerfMm, trimMm, grain }: RunSettings,
): SettingProblem | undefined {
  return validateLayoutInput({ ...sheetSize, kerfMm, trimMm, grain, parts: [] }).find(
    (issue): issue is SettingProblem => issue.code === code,
  );
}
