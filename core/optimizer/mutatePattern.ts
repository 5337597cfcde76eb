import { removeNode } from './cutTree';
import type { CutNode, GroupPath, NodePath } from './cutTree';
import { createPackedSheet, fillRectangle } from './packedSheet';
import type { PackingRules } from './packedSheet';
import { changeRemainingCounts, listDemands } from './pattern';
import type { Demand, Pattern } from './pattern';
import { pickRandomItem } from './random';
import type { Random } from './random';
import { fillWithStrips } from './stripPattern';
import type { PatternBuilder } from './stripPattern';

const MAX_MUTATION_COUNT = 2;
const GROUP_PROBABILITY = 0.5;

/** Removes a few subtrees from a pattern, and fills its free space with strips from `demands`. */
export function mutatePattern(
  pattern: Pattern,
  demands: readonly Demand[],
  rules: PackingRules,
  random: Random,
): Pattern {
  const usedDemands = pattern.demands.slice();
  let { root } = pattern;
  for (let count = Math.ceil(random() * MAX_MUTATION_COUNT); count > 0; count--) {
    const path = pickSubtree(root, random);
    const remainder = removeNode(path);
    if (!remainder) break;
    root = remainder;
    for (const demand of listDemands(path.node, usedDemands)) {
      usedDemands.splice(usedDemands.indexOf(demand), 1);
    }
  }

  changeRemainingCounts(usedDemands, -1);
  root = fillFreeSpace(root, { problem: rules.problem, random, demands, usedDemands }, rules);
  changeRemainingCounts(usedDemands, 1);
  return { root, demands: usedDemands };
}

/** It is the root only if that is a single panel. */
function pickSubtree(root: CutNode, random: Random): NodePath {
  let node = root;
  let parent: GroupPath | null = null;
  while (node.axis !== null && (!parent || random() > GROUP_PROBABILITY)) {
    parent = { node, parent };
    node = pickRandomItem(node.children, random);
  }
  return { node, parent };
}

/** Fills the largest free rectangle that holds a panel, until there is none. */
function fillFreeSpace(root: CutNode, builder: PatternBuilder, rules: PackingRules): CutNode {
  const { freeRectangles } = createPackedSheet(root, rules);
  for (const rectangle of freeRectangles.sort((a, b) => b.area - a.area)) {
    const axis = builder.random() < 0.5 ? 'x' : 'y';
    // Strips along the rectangle's axis join the group that is already there.
    const stageLimit = rectangle.stageLimit + (axis === rectangle.axis ? 1 : 0);
    const strips =
      stageLimit > 0
        ? fillWithStrips(builder, rectangle, axis, stageLimit)
        : fillWithStrips(builder, rectangle, rectangle.axis, 1);
    if (strips) return fillFreeSpace(fillRectangle(rectangle, strips), builder, rules);
  }
  return root;
}
