import { defineFigure } from '../construction';
import { sumValues } from '../geometry';
import type { Board, ConstructionSettings, Design, DesignItem, Part } from '../types';
import { normalizeMm } from '../units';
import { getCutSize, sumEdgeBands } from './edgeBands';
import { getItemCode } from './itemCode';
import { listMountingOffsets } from './mountingOffsets';
import { sumHardware } from './sumHardware';
import type { BoardGroup, CutList, CutPart, ItemGroup } from './types';

const BAND_ALLOWANCE_MM = defineFigure(40, 1.5);

/** The same for the same board in every project: "melamine:oak:18". */
export function getBoardKey({ material, finishId, thicknessMm }: Board): string {
  return `${material}:${finishId}:${normalizeMm(thicknessMm)}`;
}

export function countPanels(parts: readonly Pick<Part, 'qty'>[]): number {
  return sumValues(parts.map((part) => part.qty));
}

function createItemGroup(item: DesignItem, itemCode: string, deductBands: boolean): ItemGroup {
  const parts = item.model.parts.map((part, partIndex) => ({
    ...part,
    ...getCutSize(part, deductBands),
    code: `${itemCode}${partIndex + 1}`,
    itemCode,
    itemName: item.name,
    boardKey: getBoardKey(part),
    mountingOffsetsMm: listMountingOffsets(part, item.model.carcassBounds),
  }));
  return { itemId: item.id, itemCode, itemName: item.name, parts, panelCount: countPanels(parts) };
}

function groupByBoard(parts: readonly CutPart[]): BoardGroup[] {
  const groups = new Map<string, BoardGroup>();
  for (const part of parts) {
    const { boardKey, material, finishId, thicknessMm } = part;
    const board = { material, finishId, thicknessMm };
    const group = groups.get(boardKey) ?? { boardKey, board, parts: [], panelCount: 0 };
    group.parts.push(part);
    group.panelCount += part.qty;
    groups.set(boardKey, group);
  }
  return [...groups.values()].sort(
    (first, second) => second.board.thicknessMm - first.board.thicknessMm,
  );
}

/** An item with a content error has no parts in `design`: callers check `findContentErrors`. */
export function createCutList(
  design: Design,
  { deductBands, measurementSystem }: ConstructionSettings,
): CutList {
  const items = design.items
    .filter((item) => item.model.parts.length > 0)
    .map((item, itemIndex) => createItemGroup(item, getItemCode(itemIndex), deductBands));
  const parts = items.flatMap((item) => item.parts);
  const bandAllowanceMm = BAND_ALLOWANCE_MM[measurementSystem];
  return {
    parts,
    panelCount: countPanels(parts),
    boards: groupByBoard(parts),
    items,
    hardware: sumHardware(design.items.flatMap((item) => item.model.hardware)),
    edgeBands: sumEdgeBands(parts, bandAllowanceMm),
    bandAllowanceMm,
    deductBands,
  };
}
