import { getCrossAxis, getSizeAlong, joinNodes, replaceNode } from './cutTree';
import type { CutNode, GroupPath, NodePath, PanelNode } from './cutTree';
import type { Problem, Size } from './problem';
import type { SheetAxis } from './types';

/** Space for a new panel next to `node` along `axis`. A sheet's free rectangles may overlap. */
export interface FreeRectangle extends NodePath, Size {
  axis: SheetAxis;
  area: number;
  /** True when the space lies next to `node` and all its later siblings together. */
  spansLaterSiblings: boolean;
}

/** A tree and the free space that it leaves on a sheet. It is not changed once created. */
export interface PackedSheet {
  root: CutNode;
  freeRectangles: FreeRectangle[];
  maxFreeArea: number;
  cost: number;
}

export interface PackingRules {
  problem: Problem;
  stageLimit: number;
  getSheetCost: (root: CutNode, maxFreeArea: number) => number;
}

export function createPackedSheet(root: CutNode, rules: PackingRules): PackedSheet {
  const { usableSize, usableArea, minPanelSize } = rules.problem;
  const freeRectangles: FreeRectangle[] = [];
  let maxFreeArea = 0;

  /** `size` is measured along `axis`. */
  function addRectangle(
    { node, parent }: NodePath,
    axis: SheetAxis,
    size: number,
    crossSize: number,
    spansLaterSiblings = false,
  ) {
    const sizeX = axis === 'x' ? size : crossSize;
    const sizeY = axis === 'x' ? crossSize : size;
    if (sizeX < minPanelSize.sizeX || sizeY < minPanelSize.sizeY) return;
    const area = (sizeX * sizeY) / usableArea;
    freeRectangles.push({ node, parent, axis, sizeX, sizeY, area, spansLaterSiblings });
    if (area > maxFreeArea) maxFreeArea = area;
  }

  /** The group may grow to `maxSize` along its axis, `maxCrossSize` across it, and `stageLimit`. */
  function visitGroup(path: GroupPath, maxSize: number, maxCrossSize: number, stageLimit: number) {
    const { axis, children, sizeX, sizeY } = path.node;
    const isAlongX = axis === 'x';
    const crossAxis = isAlongX ? 'y' : 'x';
    const minCrossSize = isAlongX ? minPanelSize.sizeY : minPanelSize.sizeX;
    const slack = maxSize - (isAlongX ? sizeX : sizeY);
    addRectangle(path, axis, slack, maxCrossSize);

    // The run is a child and its later siblings. A panel next to it nests it two stages deeper.
    let runSize = slack;
    let canNestRun = true;
    for (let index = children.length - 1; index >= 0; index--) {
      const node = children[index];
      if (!node) continue;
      const size = isAlongX ? node.sizeX : node.sizeY;
      const crossSize = isAlongX ? node.sizeY : node.sizeX;
      runSize += size;
      if (node.stageCount + 2 >= stageLimit) canNestRun = false;

      if (node.axis !== null) {
        visitGroup({ node, parent: path }, maxCrossSize, size + slack, stageLimit - 1);
      }
      const crossSlack = maxCrossSize - crossSize;
      if (crossSlack < minCrossSize) continue;
      if (node.axis === null && stageLimit > 1) {
        addRectangle({ node, parent: path }, crossAxis, crossSlack, size + slack);
      }
      const previous = index > 0 && index < children.length - 1 ? children[index - 1] : undefined;
      if (canNestRun && previous && getSizeAlong(previous, crossAxis) > crossSize) {
        addRectangle({ node, parent: path }, crossAxis, crossSlack, runSize, true);
      }
    }
  }

  function visitRoot(axis: SheetAxis) {
    const size = getSizeAlong(usableSize, axis);
    const crossSize = getSizeAlong(usableSize, getCrossAxis(axis));
    if (root.axis === axis) {
      visitGroup({ node: root, parent: null }, size, crossSize, rules.stageLimit);
    } else if (root.stageCount < rules.stageLimit) {
      addRectangle({ node: root, parent: null }, axis, size - getSizeAlong(root, axis), crossSize);
    }
  }

  visitRoot('x');
  visitRoot('y');
  return { root, freeRectangles, maxFreeArea, cost: rules.getSheetCost(root, maxFreeArea) };
}

/** Returns the root of a tree that has `panelNode` in the free rectangle. */
export function fillRectangle(rectangle: FreeRectangle, panelNode: PanelNode): CutNode {
  const { node, parent, axis, spansLaterSiblings } = rectangle;
  if (!parent || !spansLaterSiblings) {
    return replaceNode(rectangle, joinNodes(axis, [node, panelNode]));
  }
  const { axis: parentAxis, children } = parent.node;
  const index = children.indexOf(node);
  const stack = joinNodes(axis, [joinNodes(parentAxis, children.slice(index)), panelNode]);
  return replaceNode(parent, joinNodes(parentAxis, [...children.slice(0, index), stack]));
}
