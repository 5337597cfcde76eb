import type { Orientation, PanelType, Size } from './problem';
import type { SheetAxis } from './types';

/**
 * An immutable slicing tree with tight bounding boxes. It holds no coordinates, and any tree
 * whose root fits the sheet can be cut edge to edge.
 */
export type CutNode = PanelNode | GroupNode;

interface NodeMetrics extends Size {
  /** The number of group levels in this subtree. */
  stageCount: number;
  /** The total area of its panels. */
  panelArea: number;
}

export interface PanelNode extends NodeMetrics {
  axis: null;
  panelType: PanelType;
  rotated: boolean;
}

/** Two or more nodes side by side along `axis`. A child group always has the other axis. */
export interface GroupNode extends NodeMetrics {
  axis: SheetAxis;
  /** Largest cross size first, so that the space above the last ones forms one rectangle. */
  children: readonly CutNode[];
}

/** One tree per sheet, with every panel placed. */
export type Solution = readonly CutNode[];

export function getCrossAxis(axis: SheetAxis): SheetAxis {
  return axis === 'x' ? 'y' : 'x';
}

export function getSizeAlong(size: Size, axis: SheetAxis): number {
  return axis === 'x' ? size.sizeX : size.sizeY;
}

export function createPanelNode(panelType: PanelType, orientation: Orientation): PanelNode {
  const { sizeX, sizeY, rotated } = orientation;
  return { axis: null, sizeX, sizeY, stageCount: 0, panelArea: panelType.area, panelType, rotated };
}

/** Joins one or more nodes side by side along `axis`. */
export function joinNodes(axis: SheetAxis, nodes: readonly CutNode[]): CutNode {
  if (nodes.length === 1 && nodes[0]) return nodes[0];

  const isAlongX = axis === 'x';
  let size = 0;
  let crossSize = 0;
  let stageCount = 0;
  let panelArea = 0;
  let isNormalized = true;
  let previousCrossSize = Infinity;
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index];
    if (!node) continue;
    const nodeCrossSize = isAlongX ? node.sizeY : node.sizeX;
    const nodeStageCount = node.axis === axis ? node.stageCount : node.stageCount + 1;
    size += isAlongX ? node.sizeX : node.sizeY;
    panelArea += node.panelArea;
    if (nodeCrossSize > crossSize) crossSize = nodeCrossSize;
    if (nodeStageCount > stageCount) stageCount = nodeStageCount;
    if (node.axis === axis || nodeCrossSize > previousCrossSize) isNormalized = false;
    previousCrossSize = nodeCrossSize;
  }

  return {
    axis,
    sizeX: isAlongX ? size : crossSize,
    sizeY: isAlongX ? crossSize : size,
    stageCount,
    panelArea,
    children: isNormalized ? nodes : normalizeChildren(axis, nodes),
  };
}

function normalizeChildren(axis: SheetAxis, nodes: readonly CutNode[]): CutNode[] {
  const children: CutNode[] = [];
  for (const node of nodes) {
    if (node.axis === axis) children.push(...node.children);
    else children.push(node);
  }
  return children.sort(axis === 'x' ? (a, b) => b.sizeY - a.sizeY : (a, b) => b.sizeX - a.sizeX);
}

/** A node, and the way from it up to the root. */
export interface NodePath {
  node: CutNode;
  parent: GroupPath | null;
}

export interface GroupPath extends NodePath {
  node: GroupNode;
}

/** Returns the root of a tree that has `replacement` in place of `path.node`. */
export function replaceNode({ node, parent }: NodePath, replacement: CutNode): CutNode {
  if (!parent) return replacement;
  const children = parent.node.children.slice();
  children[children.indexOf(node)] = replacement;
  return replaceNode(parent, joinNodes(parent.node.axis, children));
}

/** Returns the root of a tree without `path.node`, or null when that node is the root. */
export function removeNode({ node, parent }: NodePath): CutNode | null {
  if (!parent) return null;
  const siblings = parent.node.children.filter((child) => child !== node);
  return replaceNode(parent, joinNodes(parent.node.axis, siblings));
}

/** One entry per panel. */
export function listPanels(node: CutNode): PanelType[] {
  return node.axis === null ? [node.panelType] : node.children.flatMap(listPanels);
}
