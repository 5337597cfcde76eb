import { getCrossAxis, getSizeAlong } from './cutTree';
import type { CutNode } from './cutTree';
import { SIMPLE_CUTS_STAGE_LIMIT } from './limits';
import type { Problem } from './problem';
import type { SheetAxis } from './types';

// One cut costs 1.
const FENCE_SETTING_COST = 0.5;
const STAGE_COST = 1;
/** For each stage beyond the third, in addition to `STAGE_COST`. */
const EXTRA_STAGE_COST = 4;
/** Long strips are easier to handle than a full sheet is to crosscut. */
const CROSSCUT_FIRST_COST = 1;
const OFFCUT_REWARD = 6;
/** Makes one large offcut worth more than two halves on different sheets. */
const SQUARED_OFFCUT_REWARD = 14;

export interface SawingPlan {
  /** The axis that the first stage divides. */
  firstAxis: SheetAxis;
  /** The work at the saw, less the worth of the largest leftover. */
  cost: number;
}

/** Starting across the root's axis takes the leftover off in one piece, but adds a stage. */
export function selectSawingPlan(root: CutNode, problem: Problem): SawingPlan {
  if (root.axis !== null && root.stageCount >= SIMPLE_CUTS_STAGE_LIMIT) {
    return createSawingPlan(root, root.axis, problem);
  }
  const ripFirst = createSawingPlan(root, 'y', problem);
  const crosscutFirst = createSawingPlan(root, 'x', problem);
  return ripFirst.cost <= crosscutFirst.cost ? ripFirst : crosscutFirst;
}

function createSawingPlan(root: CutNode, firstAxis: SheetAxis, problem: Problem): SawingPlan {
  let cutCount = 0;
  let fenceSettingCount = 0;
  let maxLeftover = 0;

  /** Divides a piece of `length` into strips whose widths, along `axis`, total at most `width`. */
  function countCuts(strips: readonly CutNode[], axis: SheetAxis, width: number, length: number) {
    const fenceSettings: number[] = [];
    let freeWidth = width;
    for (const strip of strips) {
      const stripWidth = axis === 'x' ? strip.sizeX : strip.sizeY;
      const freeLength = length - (axis === 'x' ? strip.sizeY : strip.sizeX);
      freeWidth -= stripWidth;
      if (freeWidth > 0) cutCount++;
      if (!fenceSettings.includes(stripWidth)) fenceSettings.push(stripWidth);

      if (strip.axis !== null) {
        countCuts(strip.children, strip.axis, length, stripWidth);
      } else if (freeLength > 0) {
        cutCount++;
        fenceSettingCount++;
        maxLeftover = Math.max(maxLeftover, freeLength * stripWidth);
      }
    }
    fenceSettingCount += fenceSettings.length;
    maxLeftover = Math.max(maxLeftover, freeWidth * length);
  }

  const { usableSize, usableArea } = problem;
  countCuts(
    root.axis === firstAxis ? root.children : [root],
    firstAxis,
    getSizeAlong(usableSize, firstAxis),
    getSizeAlong(usableSize, getCrossAxis(firstAxis)),
  );

  const stageCount = root.axis === firstAxis ? root.stageCount : root.stageCount + 1;
  const offcutArea = maxLeftover / usableArea;
  const cost =
    cutCount +
    FENCE_SETTING_COST * fenceSettingCount +
    STAGE_COST * stageCount +
    EXTRA_STAGE_COST * Math.max(0, stageCount - SIMPLE_CUTS_STAGE_LIMIT) +
    (firstAxis === 'x' ? CROSSCUT_FIRST_COST : 0) -
    OFFCUT_REWARD * offcutArea -
    SQUARED_OFFCUT_REWARD * offcutArea * offcutArea;
  return { firstAxis, cost };
}
