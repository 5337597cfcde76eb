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
  /** True when every panel in it may turn by 90 degrees. */
  isRotatable: boolean;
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
  return {
    axis: null,
    sizeX,
    sizeY,
    stageCount: 0,
    panelArea: panelType.area,
    isRotatable: sizeX === sizeY || panelType.orientations.length > 1,
    panelType,
    rotated,
  };
}

/** Joins one or more nodes side by side along `axis`. */
export function joinNodes(axis: SheetAxis, nodes: readonly CutNode[]): CutNode {
  if (nodes.length === 1 && nodes[0]) return nodes[0];

  const isAlongX = axis === 'x';
  let size = 0;
  let crossSize = 0;
  let stageCount = 0;
  let panelArea = 0;
  let isRotatable = true;
  let isNormalized = true;
  let previousCrossSize = Infinity;
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index];
    if (!node) continue;
    const nodeCrossSize = isAlongX ? node.sizeY : node.sizeX;
    const nodeStageCount = node.axis === axis ? node.stageCount : node.stageCount + 1;
    size += isAlongX ? node.sizeX : node.sizeY;
    panelArea += node.panelArea;
    isRotatable &&= node.isRotatable;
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
    isRotatable,
    children: isNormalized ? nodes : normalizeChildren(axis, nodes),
  };
}

/** Dissolves the groups that have `axis`, and orders the result by cross size. */
function normalizeChildren(axis: SheetAxis, nodes: readonly CutNode[], children: CutNode[] = []) {
  const isAlongX = axis === 'x';
  for (let nodeIndex = 0; nodeIndex < nodes.length; nodeIndex++) {
    const node = nodes[nodeIndex];
    if (!node) continue;
    if (node.axis === axis) {
      normalizeChildren(axis, node.children, children);
      continue;
    }
    // Insertion sort, because the nodes are nearly in order.
    let index = children.length;
    for (; index > 0; index--) {
      const previous = children[index - 1];
      if (!previous || (isAlongX ? previous.sizeY >= node.sizeY : previous.sizeX >= node.sizeX))
        break;
      children[index] = previous;
    }
    children[index] = node;
  }
  return children;
}

/** Mirrors a rotatable subtree about its diagonal, which turns each panel by 90 degrees. */
export function rotateNode(node: CutNode): CutNode {
  if (node.axis !== null) return joinNodes(getCrossAxis(node.axis), node.children.map(rotateNode));
  const orientation = node.panelType.orientations[node.rotated ? 0 : 1];
  // A square has one orientation.
  return orientation ? createPanelNode(node.panelType, orientation) : node;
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
  // Equal panels share one node, so only one occurrence is removed.
  const siblings = parent.node.children.slice();
  siblings.splice(siblings.indexOf(node), 1);
  return replaceNode(parent, joinNodes(parent.node.axis, siblings));
}

/** Appends one entry per panel to `panels`, and returns that array. */
export function listPanels(node: CutNode, panels: PanelType[] = []): PanelType[] {
  if (node.axis === null) panels.push(node.panelType);
  else for (const child of node.children) listPanels(child, panels);
  return panels;
}
