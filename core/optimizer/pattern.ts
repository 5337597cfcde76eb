import { listPanels } from './cutTree';
import type { CutNode } from './cutTree';
import type { PanelType } from './problem';

/** What is still to be cut of one panel type. */
export interface Demand {
  panelType: PanelType;
  /** The least size of any orientation on each axis, for a quick test against a space. */
  minSizeX: number;
  minSizeY: number;
  remainingCount: number;
  /** What one panel adds to a pattern's value. */
  value: number;
  /** How strongly the type is preferred as the start of a strip. */
  priority: number;
  /** No smaller panel type has a priority above this, nor has this one. */
  priorityBound: number;
}

/** The layout of one sheet, which may be cut several times. */
export interface Pattern {
  root: CutNode;
  /** One entry per panel. */
  demands: readonly Demand[];
}

export function createDemand(panelType: PanelType, value: number): Demand {
  let minSizeX = Infinity;
  let minSizeY = Infinity;
  for (const { sizeX, sizeY } of panelType.orientations) {
    minSizeX = Math.min(minSizeX, sizeX);
    minSizeY = Math.min(minSizeY, sizeY);
  }
  return {
    panelType,
    minSizeX,
    minSizeY,
    remainingCount: panelType.parts.length,
    value,
    priority: 1,
    priorityBound: 1,
  };
}

/** Sets each priority to the value per area, times the area to the power of `areaExponent`. */
export function updatePriorities(demands: readonly Demand[], areaExponent: number): void {
  let priorityBound = 0;
  for (const demand of [...demands].reverse()) {
    const { area } = demand.panelType;
    demand.priority = (demand.value / area) * area ** areaExponent;
    priorityBound = Math.max(priorityBound, demand.priority);
    demand.priorityBound = priorityBound;
  }
}

/** One entry per panel of `node`. `demands` has an entry for each of their types. */
export function listDemands(node: CutNode, demands: readonly Demand[]): Demand[] {
  return listPanels(node).map((panelType) => {
    const demand = demands.find((candidate) => candidate.panelType === panelType);
    if (!demand) throw new RangeError('demands must include every panel type of node');
    return demand;
  });
}

export function getPatternValue({ demands }: Pattern): number {
  let value = 0;
  for (let index = 0; index < demands.length; index++) value += demands[index]?.value ?? 0;
  return value;
}

/** Adds `change` to `remainingCount`, once per entry. */
export function changeRemainingCounts(demands: readonly Demand[], change: number): void {
  for (let index = 0; index < demands.length; index++) {
    const demand = demands[index];
    if (demand) demand.remainingCount += change;
  }
}

/** True when enough panels remain for one sheet of the pattern. */
export function isWithinDemand({ demands }: Pattern): boolean {
  changeRemainingCounts(demands, -1);
  const isWithin = demands.every((demand) => demand.remainingCount >= 0);
  changeRemainingCounts(demands, 1);
  return isWithin;
}

/** Subtracts up to `maxSheetCount` sheets of the pattern from its demands. Returns their trees. */
export function takeSheets(pattern: Pattern, maxSheetCount: number): CutNode[] {
  const roots: CutNode[] = [];
  while (roots.length < maxSheetCount && isWithinDemand(pattern)) {
    changeRemainingCounts(pattern.demands, -1);
    roots.push(pattern.root);
  }
  return roots;
}
