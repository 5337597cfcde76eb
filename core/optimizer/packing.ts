import type { CutNode } from './cutTree';
import { createPackedSheet } from './packedSheet';
import type { PackedSheet, PackingRules } from './packedSheet';
import type { PanelType } from './problem';

/** A mutable, possibly incomplete solution. Each iteration changes a copy and keeps or drops it. */
export interface Packing {
  readonly rules: PackingRules;
  readonly sheetLimit: number;
  /** Largest `maxFreeArea` first, so that a scan for space stops at the first sheet without it. */
  readonly sheets: PackedSheet[];
  /** The total cost of `sheets`. */
  sheetCost: number;
  /** One entry per panel. */
  unplacedPanels: PanelType[];
}

export function createPacking(
  roots: readonly CutNode[],
  unplacedPanels: PanelType[],
  rules: PackingRules,
): Packing {
  const packing = { rules, sheetLimit: roots.length, sheets: [], sheetCost: 0, unplacedPanels };
  for (const root of roots) addSheet(packing, root);
  return packing;
}

export function copyPacking(packing: Packing): Packing {
  return {
    rules: packing.rules,
    sheetLimit: packing.sheetLimit,
    sheets: packing.sheets.slice(),
    sheetCost: packing.sheetCost,
    unplacedPanels: packing.unplacedPanels.slice(),
  };
}

export function addSheet(packing: Packing, root: CutNode): PackedSheet {
  const sheet = createPackedSheet(root, packing.rules);
  const { sheets } = packing;
  let low = 0;
  let high = sheets.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sheets[middle]?.maxFreeArea ?? 0) > sheet.maxFreeArea) low = middle + 1;
    else high = middle;
  }
  sheets.splice(low, 0, sheet);
  packing.sheetCost += sheet.cost;
  return sheet;
}

export function removeSheet(packing: Packing, sheet: PackedSheet): void {
  packing.sheets.splice(packing.sheets.indexOf(sheet), 1);
  packing.sheetCost -= sheet.cost;
}

export function listRoots(packing: Packing): CutNode[] {
  return packing.sheets.map((sheet) => sheet.root);
}
