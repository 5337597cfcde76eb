import type { CutNode } from './cutTree';
import { createPackedSheet, sumSheetCosts } from './packedSheet';
import type { PackedSheet, PackingRules } from './packedSheet';
import type { PanelType } from './problem';

/** A mutable, possibly incomplete solution. Each iteration changes a copy and keeps or drops it. */
export interface Packing {
  readonly rules: PackingRules;
  readonly sheetLimit: number;
  readonly sheets: PackedSheet[];
  /** One entry per panel. */
  unplacedPanels: PanelType[];
}

export function createPacking(
  roots: readonly CutNode[],
  unplacedPanels: PanelType[],
  rules: PackingRules,
): Packing {
  const sheets = roots.map((root) => createPackedSheet(root, rules));
  return { rules, sheetLimit: roots.length, sheets, unplacedPanels };
}

export function copyPacking(packing: Packing): Packing {
  return {
    rules: packing.rules,
    sheetLimit: packing.sheetLimit,
    sheets: packing.sheets.slice(),
    unplacedPanels: packing.unplacedPanels.slice(),
  };
}

export function replaceSheet(
  { sheets }: Packing,
  sheet: PackedSheet,
  replacement: PackedSheet,
): void {
  sheets[sheets.indexOf(sheet)] = replacement;
}

export function removeSheet({ sheets }: Packing, sheet: PackedSheet): void {
  sheets.splice(sheets.indexOf(sheet), 1);
}

export function getPackingCost({ sheets, rules }: Packing): number {
  return sumSheetCosts(sheets, rules);
}

export function listRoots(packing: Packing): CutNode[] {
  return packing.sheets.map((sheet) => sheet.root);
}
