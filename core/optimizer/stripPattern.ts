import { createPanelNode, getCrossAxis, getSizeAlong, joinNodes } from './cutTree';
import type { CutNode } from './cutTree';
import { SIMPLE_CUTS_STAGE_LIMIT } from './limits';
import type { Orientation, PanelType, Problem } from './problem';
import type { Random } from './random';
import type { SheetAxis } from './types';

/** Each strip is chosen from this many of the largest candidates. */
const CANDIDATE_LIMIT = 40;
const SCORE_NOISE = 0.3;
/** The share of a strip's remainder that is expected to stay empty once smaller panels fill it. */
const REMAINDER_LOSS = 0.2;

/** What is still to be cut of one panel type. */
export interface Demand {
  panelType: PanelType;
  remainingCount: number;
  /** What one panel adds to a pattern's value. */
  value: number;
  /** How strongly the type is preferred as the start of a strip. */
  priority: number;
}

export interface StripPattern {
  root: CutNode;
  /** One entry per panel. */
  demands: Demand[];
  value: number;
}

interface PatternBuilder {
  problem: Problem;
  random: Random;
  demands: readonly Demand[];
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
): StripPattern {
  const builder: PatternBuilder = { problem, random, demands, usedDemands: [] };
  const width = getSizeAlong(problem.usableSize, axis);
  const length = getSizeAlong(problem.usableSize, getCrossAxis(axis));
  const root = joinNodes(axis, createStrips(builder, axis, width, length, 1));

  let value = 0;
  for (const demand of builder.usedDemands) {
    demand.remainingCount++;
    value += demand.value;
  }
  return { root, demands: builder.usedDemands, value };
}

/** Fills a space with strips of `length` whose widths, along `axis`, total at most `width`. */
function createStrips(
  builder: PatternBuilder,
  axis: SheetAxis,
  width: number,
  length: number,
  stage: number,
): CutNode[] {
  const crossAxis = getCrossAxis(axis);
  const isLastStage = stage === SIMPLE_CUTS_STAGE_LIMIT;
  const strips: CutNode[] = [];
  let freeWidth = width;

  for (;;) {
    const start = selectStripStart(builder, axis, freeWidth, length, isLastStage);
    if (!start) return strips;

    const { demand, orientation, panelCount } = start;
    const nodes: CutNode[] = [];
    while (nodes.length < panelCount) {
      nodes.push(createPanelNode(demand.panelType, orientation));
      builder.usedDemands.push(demand);
    }
    demand.remainingCount -= panelCount;

    const stripWidth = getSizeAlong(orientation, axis);
    if (!isLastStage) {
      const freeLength = length - panelCount * getSizeAlong(orientation, crossAxis);
      nodes.push(...createStrips(builder, crossAxis, freeLength, stripWidth, stage + 1));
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
  const minWidth = isAlongX ? problem.minPanelSize.sizeX : problem.minPanelSize.sizeY;
  const minLength = isAlongX ? problem.minPanelSize.sizeY : problem.minPanelSize.sizeX;
  if (width < minWidth || length < minLength) return null;

  let bestStart: StripStart | null = null;
  let bestScore = 0;
  let candidateCount = 0;
  let demandIndex = findFirstIndexWithinArea(demands, (width * length) / problem.usableArea);
  for (; demandIndex < demands.length && candidateCount < CANDIDATE_LIMIT; demandIndex++) {
    const demand = demands[demandIndex];
    if (!demand?.remainingCount) continue;

    const { orientations } = demand.panelType;
    for (let index = 0; index < orientations.length; index++) {
      const orientation = orientations[index];
      if (!orientation) continue;
      const panelWidth = isAlongX ? orientation.sizeX : orientation.sizeY;
      const panelLength = isAlongX ? orientation.sizeY : orientation.sizeX;
      if (panelWidth > width || panelLength > length) continue;
      candidateCount++;
      if (demand.priority <= bestScore) continue;

      const maxPanelCount = isLastStage ? 1 : demand.remainingCount;
      const panelCount = Math.min(maxPanelCount, Math.floor(length / panelLength));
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
