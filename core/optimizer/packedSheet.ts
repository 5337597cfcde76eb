import { joinNodes, replaceNode } from './cutTree';
import type { CutNode, NodePath } from './cutTree';
import type { Problem, Size } from './problem';
import type { SheetAxis } from './types';

/** The size and the stage count that a subtree may have, if it replaces `node`. */
export interface Slot extends NodePath, Size {
  stageLimit: number;
}

/** The same for a subtree next to `node` along `axis`. A sheet's free rectangles may overlap. */
export interface FreeRectangle extends Slot {
  axis: SheetAxis;
  area: number;
  /** True when the space lies next to `node` and all its later siblings together. */
  spansLaterSiblings: boolean;
}

/** A tree and the space that it leaves on a sheet. Packings share it. */
export interface PackedSheet {
  root: CutNode;
  /** One per node, the root's first. */
  slots: Slot[];
  freeRectangles: FreeRectangle[];
  maxFreeArea: number;
  /** Set by `sumSheetCosts` on first use, since most sheets are replaced before that. */
  cost: number | null;
}

export interface PackingRules {
  problem: Problem;
  stageLimit: number;
  getSheetCost: (root: CutNode, maxFreeArea: number) => number;
}

export function createPackedSheet(root: CutNode, rules: PackingRules): PackedSheet {
  const { problem, stageLimit } = rules;
  const { sizeX, sizeY } = problem.usableSize;
  const slot = { node: root, parent: null, sizeX, sizeY, stageLimit };
  const sheet: PackedSheet = {
    root,
    slots: [slot],
    freeRectangles: [],
    maxFreeArea: 0,
    cost: null,
  };

  addGroupSpaces(sheet, problem, slot);
  if (root.stageCount < stageLimit) {
    if (root.axis !== 'x') addRectangle(sheet, problem, slot, 'x', sizeX - root.sizeX, sizeY);
    if (root.axis !== 'y') addRectangle(sheet, problem, slot, 'y', sizeY - root.sizeY, sizeX);
  }
  return sheet;
}

export function sumSheetCosts(sheets: readonly PackedSheet[], rules: PackingRules): number {
  let cost = 0;
  for (let index = 0; index < sheets.length; index++) {
    const sheet = sheets[index];
    if (!sheet) continue;
    sheet.cost ??= rules.getSheetCost(sheet.root, sheet.maxFreeArea);
    cost += sheet.cost;
  }
  return cost;
}

/** Adds the slots and the free rectangles inside a group's slot. */
function addGroupSpaces(sheet: PackedSheet, problem: Problem, groupSlot: Slot): void {
  const { node: group, sizeX, sizeY } = groupSlot;
  if (group.axis === null) return;
  const parent = { node: group, parent: groupSlot.parent };
  const { axis, children } = group;
  const { minPanelSize } = problem;
  const isAlongX = axis === 'x';
  const crossAxis = isAlongX ? 'y' : 'x';
  const maxCrossSize = isAlongX ? sizeY : sizeX;
  const minCrossSize = isAlongX ? minPanelSize.sizeY : minPanelSize.sizeX;
  const slack = isAlongX ? sizeX - group.sizeX : sizeY - group.sizeY;
  if (slack >= (isAlongX ? minPanelSize.sizeX : minPanelSize.sizeY)) {
    addRectangle(sheet, problem, groupSlot, axis, slack, maxCrossSize);
  }

  // The run is a child and its later siblings. A panel next to it nests it two stages deeper.
  const stageLimit = groupSlot.stageLimit - 1;
  const lastIndex = children.length - 1;
  let runSize = slack;
  let canNestRun = stageLimit >= 2;
  for (let index = lastIndex; index >= 0; index--) {
    const node = children[index];
    if (!node) continue;
    const size = isAlongX ? node.sizeX : node.sizeY;
    const crossSize = isAlongX ? node.sizeY : node.sizeX;
    const crossSlack = maxCrossSize - crossSize;
    const slot = {
      node,
      parent,
      sizeX: isAlongX ? size + slack : sizeX,
      sizeY: isAlongX ? sizeY : size + slack,
      stageLimit,
    };
    sheet.slots.push(slot);
    runSize += size;

    if (node.axis !== null) {
      if (node.stageCount + 2 > stageLimit) canNestRun = false;
      addGroupSpaces(sheet, problem, slot);
    } else if (crossSlack >= minCrossSize && stageLimit > 0) {
      addRectangle(sheet, problem, slot, crossAxis, crossSlack, size + slack);
    }
    if (crossSlack < minCrossSize || !canNestRun || index === 0 || index === lastIndex) continue;
    const previous = children[index - 1];
    if (previous && (isAlongX ? previous.sizeY : previous.sizeX) > crossSize) {
      addRectangle(sheet, problem, slot, crossAxis, crossSlack, runSize, true);
    }
  }
}

/** `size` is measured along `axis`. */
function addRectangle(
  sheet: PackedSheet,
  problem: Problem,
  slot: Slot,
  axis: SheetAxis,
  size: number,
  crossSize: number,
  spansLaterSiblings = false,
): void {
  const area = (size * crossSize) / problem.usableArea;
  if (area > sheet.maxFreeArea) sheet.maxFreeArea = area;
  sheet.freeRectangles.push({
    node: slot.node,
    parent: slot.parent,
    sizeX: axis === 'x' ? size : crossSize,
    sizeY: axis === 'x' ? crossSize : size,
    stageLimit: slot.stageLimit - 1,
    axis,
    area,
    spansLaterSiblings,
  });
}

/** Returns the root of a tree that has `subtree` in the free rectangle. */
export function fillRectangle(rectangle: FreeRectangle, subtree: CutNode): CutNode {
  const { node, parent, axis, spansLaterSiblings } = rectangle;
  if (!parent || !spansLaterSiblings) {
    return replaceNode(rectangle, joinNodes(axis, [node, subtree]));
  }
  const { axis: parentAxis, children } = parent.node;
  const index = children.indexOf(node);
  const stack = joinNodes(axis, [joinNodes(parentAxis, children.slice(index)), subtree]);
  return replaceNode(parent, joinNodes(parentAxis, [...children.slice(0, index), stack]));
}
