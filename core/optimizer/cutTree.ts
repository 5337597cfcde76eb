import type { Orientation, Panel, Size } from './problem';
import type { SheetAxis } from './types';

/**
 * An immutable slicing tree with tight bounding boxes. It holds no coordinates, and any tree
 * whose root fits the sheet can be cut edge to edge.
 */
export type CutNode = PanelNode | GroupNode;

interface NodeMetrics extends Size {
  /** The number of group levels in this subtree. */
  stageCount: number;
  panelCount: number;
}

export interface PanelNode extends NodeMetrics {
  axis: null;
  panel: Panel;
  rotated: boolean;
}

/** Two or more nodes side by side along `axis`. A child group always has the other axis. */
export interface GroupNode extends NodeMetrics {
  axis: SheetAxis;
  /** Largest cross size first, which puts equal panels side by side and the leftovers together. */
  children: readonly CutNode[];
}

export function getCrossAxis(axis: SheetAxis): SheetAxis {
  return axis === 'x' ? 'y' : 'x';
}

export function getSizeAlong(size: Size, axis: SheetAxis): number {
  return axis === 'x' ? size.sizeX : size.sizeY;
}

export function createPanelNode(panel: Panel, { sizeX, sizeY, rotated }: Orientation): PanelNode {
  return { axis: null, sizeX, sizeY, stageCount: 0, panelCount: 1, panel, rotated };
}

const CHILD_COMPARATORS: Record<SheetAxis, (a: CutNode, b: CutNode) => number> = {
  x: (a, b) => b.sizeY - a.sizeY || b.sizeX - a.sizeX,
  y: (a, b) => b.sizeX - a.sizeX || b.sizeY - a.sizeY,
};

/** Joins one or more nodes side by side along `axis`. */
export function joinNodes(axis: SheetAxis, nodes: readonly CutNode[]): CutNode {
  if (nodes.length === 1 && nodes[0]) return nodes[0];

  const children: CutNode[] = [];
  let sizeX = 0;
  let sizeY = 0;
  let stageCount = 0;
  let panelCount = 0;
  for (const node of nodes) {
    if (node.axis === axis) children.push(...node.children);
    else children.push(node);
    sizeX = axis === 'x' ? sizeX + node.sizeX : Math.max(sizeX, node.sizeX);
    sizeY = axis === 'y' ? sizeY + node.sizeY : Math.max(sizeY, node.sizeY);
    stageCount = Math.max(stageCount, node.axis === axis ? node.stageCount : node.stageCount + 1);
    panelCount += node.panelCount;
  }
  children.sort(CHILD_COMPARATORS[axis]);
  return { axis, sizeX, sizeY, stageCount, panelCount, children };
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

export function listPanels(node: CutNode): Panel[] {
  return node.axis === null ? [node.panel] : node.children.flatMap(listPanels);
}
