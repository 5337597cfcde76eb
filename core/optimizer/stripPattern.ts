import { createPanelNode, joinNodes } from './cutTree';
import type { CutNode } from './cutTree';
import { SIMPLE_CUTS_STAGE_LIMIT } from './limits';
import { changeRemainingCounts } from './pattern';
import type { Demand, Pattern } from './pattern';
import type { Orientation, Problem, Size } from './problem';
import type { Random } from './random';
import type { SheetAxis } from './types';

/** Each strip is chosen from this many of the largest candidates. */
const CANDIDATE_LIMIT = 40;
const SCORE_NOISE = 0.3;
/** The share of a strip's remainder that is expected to stay empty once smaller panels fill it. */
const REMAINDER_LOSS = 0.2;

export interface PatternBuilder {
  problem: Problem;
  random: Random;
  /** Ordered by area. */
  demands: readonly Demand[];
  /** One entry per panel placed so far. Each has been subtracted from its `remainingCount`. */
  usedDemands: Demand[];
}

/** A row of identical panels, which sets a strip's width. */
interface StripStart {
  demand: Demand;
  orientation: Orientation;
  panelCount: number;
}

/**
 * Fills one sheet as a sawyer would: strip by strip, each starting with identical panels and
 * ending with smaller ones. `demands` is ordered by area, is not empty, and is left unchanged.
 */
export function createStripPattern(
  problem: Problem,
  demands: readonly Demand[],
  axis: SheetAxis,
  random: Random,
): Pattern {
  const builder: PatternBuilder = { problem, random, demands, usedDemands: [] };
  const root = fillWithStrips(builder, problem.usableSize, axis, SIMPLE_CUTS_STAGE_LIMIT);
  if (!root) throw new RangeError('demands must have a remaining panel with priority > 0');
  changeRemainingCounts(builder.usedDemands, 1);
  return { root, demands: builder.usedDemands };
}

/** Returns strips side by side along `axis`, or null if no remaining panel fits the space. */
export function fillWithStrips(
  builder: PatternBuilder,
  space: Size,
  axis: SheetAxis,
  stageLimit: number,
): CutNode | null {
  const strips: CutNode[] = [];
  if (axis === 'x') appendStrips(builder, strips, axis, space.sizeX, space.sizeY, stageLimit);
  else appendStrips(builder, strips, axis, space.sizeY, space.sizeX, stageLimit);
  return strips.length > 0 ? joinNodes(axis, strips) : null;
}

/** Fills a space with strips of `length` whose widths, along `axis`, total at most `width`. */
function appendStrips(
  builder: PatternBuilder,
  strips: CutNode[],
  axis: SheetAxis,
  width: number,
  length: number,
  stageLimit: number,
): void {
  const isAlongX = axis === 'x';
  const crossAxis = isAlongX ? 'y' : 'x';
  const isLastStage = stageLimit === 1;
  let freeWidth = width;

  for (;;) {
    const start = selectStripStart(builder, axis, freeWidth, length, isLastStage);
    if (!start) return;

    const { demand, orientation, panelCount } = start;
    const panelNode = createPanelNode(demand.panelType, orientation);
    const nodes: CutNode[] = [];
    while (nodes.length < panelCount) {
      nodes.push(panelNode);
      builder.usedDemands.push(demand);
    }
    demand.remainingCount -= panelCount;

    const stripWidth = isAlongX ? orientation.sizeX : orientation.sizeY;
    if (!isLastStage) {
      const freeLength = length - panelCount * (isAlongX ? orientation.sizeY : orientation.sizeX);
      appendStrips(builder, nodes, crossAxis, freeLength, stripWidth, stageLimit - 1);
    }
    strips.push(joinNodes(crossAxis, nodes));
    freeWidth -= stripWidth;
  }
}

function selectStripStart(
  { problem, demands, random }: PatternBuilder,
  axis: SheetAxis,
  width: number,
  length: number,
  isLastStage: boolean,
): StripStart | null {
  const isAlongX = axis === 'x';
  const { minPanelSize } = problem;
  const minWidth = isAlongX ? minPanelSize.sizeX : minPanelSize.sizeY;
  const minLength = isAlongX ? minPanelSize.sizeY : minPanelSize.sizeX;
  if (width < minWidth || length < minLength) return null;

  const sizeX = isAlongX ? width : length;
  const sizeY = isAlongX ? length : width;
  let bestStart: StripStart | null = null;
  let bestScore = 0;
  let candidateCount = 0;
  let demandIndex = findFirstIndexWithinArea(demands, (width * length) / problem.usableArea);
  const demandCount = demands.length;
  for (; demandIndex < demandCount; demandIndex++) {
    const demand = demands[demandIndex];
    if (!demand || demand.minSizeX > sizeX || demand.minSizeY > sizeY) continue;
    const { remainingCount } = demand;
    if (remainingCount === 0) continue;
    if (candidateCount >= CANDIDATE_LIMIT || demand.priorityBound <= bestScore) break;

    const { orientations } = demand.panelType;
    for (let index = 0; index < orientations.length; index++) {
      const orientation = orientations[index];
      if (!orientation) continue;
      const panelWidth = isAlongX ? orientation.sizeX : orientation.sizeY;
      const panelLength = isAlongX ? orientation.sizeY : orientation.sizeX;
      if (panelWidth > width || panelLength > length) continue;
      candidateCount++;

      const isSingle = isLastStage || remainingCount === 1;
      const panelCount = isSingle ? 1 : Math.min(remainingCount, Math.floor(length / panelLength));
      const freeLength = length - panelCount * panelLength;
      const lostLength = freeLength < minLength ? freeLength : freeLength * REMAINDER_LOSS;
      const widthYield = width - panelWidth < minWidth ? panelWidth / width : 1;
      const maxScore = demand.priority * (1 - lostLength / length) * widthYield;
      if (maxScore <= bestScore) continue;

      const score = maxScore * (1 - SCORE_NOISE * random());
      if (score > bestScore) {
        bestScore = score;
        bestStart = { demand, orientation, panelCount };
      }
    }
  }
  return bestStart;
}

/** Binary search for the first demand whose panels are no larger than `area`. */
function findFirstIndexWithinArea(demands: readonly Demand[], area: number): number {
  let low = 0;
  let high = demands.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((demands[middle]?.panelType.area ?? 0) > area) low = middle + 1;
    else high = middle;
  }
  return low;
}
