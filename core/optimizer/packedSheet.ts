import { getCrossAxis, joinNodes, replaceNode } from './cutTree';
import type { CutNode, GroupPath, NodePath, PanelNode } from './cutTree';
import type { Problem, Size } from './problem';
import type { SheetAxis } from './types';

export interface FreeRectangle extends Size, NodePath {
  axis: SheetAxis;
}

export interface PackedSheet {
  root: CutNode;
  freeRectangles: FreeRectangle[];
}

export function createPackedSheet(
  root: CutNode,
  problem: Problem,
  stageLimit: number,
): PackedSheet {
  const freeRectangles: FreeRectangle[] = [];
  function visit(
    node: CutNode,
    parent: GroupPath | null,
    axis: SheetAxis,
    maxX: number,
    maxY: number,
    depth: number,
  ) {
    const sizeX = axis === 'x' ? maxX - node.sizeX : maxX;
    const sizeY = axis === 'y' ? maxY - node.sizeY : maxY;
    const stageCount = depth + node.stageCount + (node.axis === axis ? 0 : 1);
    if (
      stageCount <= stageLimit &&
      sizeX >= problem.minPanelSize.sizeX &&
      sizeY >= problem.minPanelSize.sizeY
    ) {
      freeRectangles.push({ node, parent, axis, sizeX, sizeY });
    }
    if (node.axis !== axis) return;
    const path = { node, parent };
    for (const child of node.children) {
      visit(
        child,
        path,
        getCrossAxis(axis),
        axis === 'x' ? sizeX + child.sizeX : maxX,
        axis === 'y' ? sizeY + child.sizeY : maxY,
        depth + 1,
      );
    }
  }
  visit(root, null, 'x', problem.usableSize.sizeX, problem.usableSize.sizeY, 0);
  visit(root, null, 'y', problem.usableSize.sizeX, problem.usableSize.sizeY, 0);
  return { root, freeRectangles };
}

export function fillRectangle(rectangle: FreeRectangle, node: PanelNode): CutNode {
  return replaceNode(rectangle, joinNodes(rectangle.axis, [rectangle.node, node]));
}
