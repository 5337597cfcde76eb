import { replaceNode, rotateNode } from './cutTree';
import type { CutNode } from './cutTree';
import { createPackedSheet, sumSheetCosts } from './packedSheet';
import type { PackedSheet, Slot } from './packedSheet';
import { replaceSheet } from './packing';
import type { Packing } from './packing';
import { pickRandomItem } from './random';
import type { Random } from './random';

/** The search for a partner looks at this many sheets. */
const SWAP_SAMPLE_SIZE = 12;

export interface SwapLimits {
  maxCostIncrease: number;
  /** The least change in the two sheets' sum of squared free areas that is worth evaluating. */
  minGain: number;
}

/**
 * Exchanges a random subtree with one of another sheet, if each fits the other's slot. Nothing is
 * built until such a pair is found, so an attempt costs far less than ruin and recreate.
 */
export function swapSubtrees(packing: Packing, limits: SwapLimits, random: Random): void {
  const { sheets, rules } = packing;
  const sheet = pickRandomItem(sheets, random);
  const slot = pickRandomItem(sheet.slots, random);
  if (!slot.parent) return;

  const offset = Math.floor(random() * sheets.length);
  for (let index = 0; index < SWAP_SAMPLE_SIZE && index < sheets.length; index++) {
    const otherSheet = sheets[(offset + index) % sheets.length];
    if (!otherSheet || otherSheet === sheet) continue;
    const otherSlot = findPartnerSlot(slot, sheet, otherSheet, limits.minGain);
    if (!otherSlot) continue;

    const newSheet = createPackedSheet(fillSlot(slot, otherSlot.node, random), rules);
    const newOtherSheet = createPackedSheet(fillSlot(otherSlot, slot.node, random), rules);
    const stageCount = Math.max(newSheet.root.stageCount, newOtherSheet.root.stageCount);
    const costIncrease =
      sumSheetCosts([newSheet, newOtherSheet], rules) - sumSheetCosts([sheet, otherSheet], rules);
    if (stageCount <= rules.stageLimit && costIncrease <= limits.maxCostIncrease) {
      replaceSheet(packing, sheet, newSheet);
      replaceSheet(packing, otherSheet, newOtherSheet);
    }
    return;
  }
}

/** The slot of `otherSheet` whose exchange with `slot` concentrates the free area most. */
function findPartnerSlot(
  slot: Slot,
  sheet: PackedSheet,
  otherSheet: PackedSheet,
  minGain: number,
): Slot | null {
  const { sizeX, sizeY, isRotatable } = slot.node;
  const { slots } = otherSheet;
  let bestSlot: Slot | null = null;
  let bestGain = minGain;
  for (let index = slots.length - 1; index > 0; index--) {
    const otherSlot = slots[index];
    if (!otherSlot) continue;
    const { sizeX: maxX, sizeY: maxY } = otherSlot;
    if ((sizeX > maxX || sizeY > maxY) && (!isRotatable || sizeY > maxX || sizeX > maxY)) continue;
    const { node } = otherSlot;
    if (!fitsSlot(node, slot)) continue;

    const movedArea = slot.node.panelArea - node.panelArea;
    const gain = 2 * movedArea * (movedArea + otherSheet.root.panelArea - sheet.root.panelArea);
    if (movedArea !== 0 && gain > bestGain) {
      bestGain = gain;
      bestSlot = otherSlot;
    }
  }
  return bestSlot;
}

function fitsSlot(node: CutNode, { sizeX: maxX, sizeY: maxY }: Slot): boolean {
  const { sizeX, sizeY } = node;
  return (sizeX <= maxX && sizeY <= maxY) || (sizeY <= maxX && sizeX <= maxY && node.isRotatable);
}

/** Returns the root of a tree that has `node` in the slot, in a random orientation that fits. */
function fillSlot(slot: Slot, node: CutNode, random: Random): CutNode {
  const mustRotate = node.sizeX > slot.sizeX || node.sizeY > slot.sizeY;
  const canRotate = node.isRotatable && node.sizeY <= slot.sizeX && node.sizeX <= slot.sizeY;
  return replaceNode(slot, mustRotate || (canRotate && random() < 0.5) ? rotateNode(node) : node);
}
