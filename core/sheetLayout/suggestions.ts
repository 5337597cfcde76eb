import { findPlanTemplate } from '../catalog';
import { ceilToStep, getUnitSystem, SIZE_STEP_MM } from '../construction';
import { createCutList, describeBoardMaterial } from '../cutList';
import { getSheetLowerBound } from '../optimizer';
import { findContentErrors, generateDesign, runDesignChecks } from '../project';
import type { Board, ProjectContent, SceneItem, Unit } from '../types';
import { formatLength, normalizeMm } from '../units';
import { createLayoutInput } from './layoutInput';
import { optimizeBoards, type RunOptions } from './optimizeCutList';
import { findRunProblems } from './problems';
import { createRun, getPartsFingerprint } from './run';
import type { BoardParts, OptimizeRun } from './types';

const MAX_REDUCTION_MM = 30;
const TRIAL_TIMEOUT_MS = 200;
const DIMENSION_KEYS = ['widthMm', 'heightMm', 'depthMm'] as const;
const DIMENSION_NAMES = { widthMm: 'width', heightMm: 'height', depthMm: 'depth' };

interface Reduction {
  key: (typeof DIMENSION_KEYS)[number];
  /** The param's new value. */
  valueMm: number;
  reductionMm: number;
}

interface SheetSaving {
  board: Board;
  sheetCount: number;
}

export interface Suggestion extends Reduction {
  itemId: string;
  savings: SheetSaving[];
  /** The layout of the reduced plan, which proves `savings`. */
  run: OptimizeRun;
}

interface SuggestionSearch {
  content: ProjectContent;
  item: SceneItem;
  run: OptimizeRun;
  options: RunOptions;
}

export function applyReduction(item: SceneItem, { key, valueMm }: Reduction): SceneItem {
  return { ...item, params: { ...item.params, [key]: valueMm } };
}

/** To round values, smallest reduction first. */
function listReductions(item: SceneItem, key: Reduction['key'], unit: Unit): Reduction[] {
  const paramDef = findPlanTemplate(item.templateId)?.params.find((param) => param.key === key);
  if (!paramDef) return [];
  const currentMm = item.params[key] ?? paramDef.default;
  const stepMm = SIZE_STEP_MM[getUnitSystem(unit)];
  return Array.from({ length: Math.floor(MAX_REDUCTION_MM / stepMm) }, (_, index) => {
    const valueMm = normalizeMm(ceilToStep(currentMm, stepMm) - (index + 1) * stepMm);
    return { key, valueMm, reductionMm: normalizeMm(currentMm - valueMm) };
  });
}

/** Whether the reduced plan can be built, and fails no design check that the plan now passes. */
function isReductionAllowed({ content, item }: SuggestionSearch, reduction: Reduction): boolean {
  const { settings } = content;
  const reducedItem = applyReduction(item, reduction);
  if (findContentErrors({ items: [reducedItem], settings }).length > 0) return false;
  return runDesignChecks(reducedItem, settings).every((check) =>
    runDesignChecks(item, settings).some(({ code }) => code === check.code),
  );
}

/** The boards that need fewer sheets than in `run`. Empty if any board needs more. */
function findSavings<Group extends BoardParts>(
  run: OptimizeRun,
  groups: readonly Group[],
  getSheetCount: (group: Group) => number,
): SheetSaving[] {
  const savings = groups.map((group) => {
    const previous = run.boards.find(({ boardKey }) => boardKey === group.boardKey);
    const sheetCount = (previous?.layout.sheetCount ?? 0) - getSheetCount(group);
    return { board: group.board, sheetCount };
  });
  if (savings.some(({ sheetCount }) => sheetCount < 0)) return [];
  return savings.filter(({ sheetCount }) => sheetCount > 0);
}

async function proveReduction(
  { content, item, run, options }: SuggestionSearch,
  reduction: Reduction,
): Promise<Suggestion | null> {
  const { settings } = run;
  const design = generateDesign({ ...content, items: [applyReduction(item, reduction)] });
  const cutList = createCutList(design, content.settings.construction);
  if (findRunProblems(cutList, settings).length > 0) return null;
  const getLowerBound = (group: BoardParts) =>
    getSheetLowerBound(createLayoutInput(group, settings));
  if (findSavings(run, cutList.boards, getLowerBound).length === 0) return null;

  // A board whose parts stay the same keeps the layout from the run's longer search.
  const layouts = new Map(run.boards.map((board) => [getPartsFingerprint(board), board]));
  const changedGroups = cutList.boards.filter((group) => !layouts.has(getPartsFingerprint(group)));
  for (const board of await optimizeBoards(changedGroups, settings, options)) {
    layouts.set(getPartsFingerprint(board), board);
  }
  const boards = cutList.boards.flatMap((group) => layouts.get(getPartsFingerprint(group)) ?? []);
  const savings = findSavings(run, boards, ({ layout }) => layout.sheetCount);
  if (savings.length === 0) return null;
  return { ...reduction, itemId: item.id, savings, run: createRun(cutList, settings, boards) };
}

/** Tries the largest allowed reduction, and bisects for the smallest if that one saves a sheet. */
async function findSmallestSaving(
  search: SuggestionSearch,
  reductions: readonly Reduction[],
): Promise<Suggestion | null> {
  let smallest: Suggestion | null = null;
  let candidates = reductions;
  while (!search.options.signal?.aborted) {
    await search.options.yieldToEventLoop();
    const index: number = smallest ? Math.floor(candidates.length / 2) : candidates.length - 1;
    const candidate = candidates[index];
    if (!candidate) break;
    if (isReductionAllowed(search, candidate)) {
      const suggestion = await proveReduction(search, candidate);
      smallest = suggestion ?? smallest;
      candidates = suggestion ? candidates.slice(0, index) : candidates.slice(index + 1);
    } else {
      candidates = candidates.filter((other) => other !== candidate);
    }
  }
  return smallest;
}

/**
 * At most one suggestion per dimension of a single plan, smallest reduction first. `run` must be
 * current for `content`. `options.timeoutMs` is for each size that is tried.
 */
export async function findSuggestions(
  content: ProjectContent,
  run: OptimizeRun,
  unit: Unit,
  options: RunOptions,
): Promise<Suggestion[]> {
  const [item] = content.items;
  if (!item || content.items.length > 1) return [];
  const search = { content, item, run, options: { timeoutMs: TRIAL_TIMEOUT_MS, ...options } };
  const suggestions: Suggestion[] = [];
  for (const key of DIMENSION_KEYS) {
    const suggestion = await findSmallestSaving(search, listReductions(item, key, unit));
    if (suggestion) suggestions.push(suggestion);
  }
  return suggestions.sort((first, second) => first.reductionMm - second.reductionMm);
}

function describeSaving({ board, sheetCount }: SheetSaving): string {
  const material = describeBoardMaterial(board).replace(/^./, (letter) => letter.toLowerCase());
  return `${sheetCount === 1 ? 'one sheet' : `${sheetCount} sheets`} of ${material}`;
}

/** "8 mm less depth saves one sheet of oak melamine". */
export function describeSuggestion({ key, reductionMm, savings }: Suggestion, unit: Unit): string {
  const reduction = `${formatLength(reductionMm, unit, 'fine')} less ${DIMENSION_NAMES[key]}`;
  return `${reduction} saves ${savings.map(describeSaving).join(' and ')}`;
}

/** "New depth: 552 mm". */
export function describeSuggestedSize({ key, valueMm }: Suggestion, unit: Unit): string {
  return `New ${DIMENSION_NAMES[key]}: ${formatLength(valueMm, unit)}`;
}
