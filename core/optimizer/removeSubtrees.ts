import { listPanels, removeNode } from './cutTree';
import type { GroupPath, NodePath } from './cutTree';
import { createPackedSheet } from './packedSheet';
import type { PackedSheet } from './packedSheet';
import { removeSheet, replaceSheet } from './packing';
import type { Packing } from './packing';
import type { PanelType } from './problem';
import { pickRandomItem } from './random';
import type { Random } from './random';

const MAX_REMOVAL_COUNT = 3;
/** The probability that the first removal makes room for a panel that was already unplaced. */
const FIRST_TARGETED_PROBABILITY = 0.15;
/** The probability that a later removal makes room for a panel that an earlier one removed. */
const LATER_TARGETED_PROBABILITY = 0.55;
const WHOLE_GROUP_PROBABILITY = 0.55;
/** In mean panel areas. A larger subtree is slow to reinsert, and rarely fits again. */
const MAX_SUBTREE_SIZE = 8;
/** A targeted removal looks at this many sheets. */
const SHEET_SAMPLE_SIZE = 14;
const AREA_NOISE = 0.2;

export interface RemovalOptions {
  /** A random removal takes from the emptiest of this many sheets. */
  tournamentSize: number;
  /** The probability that it takes all panels of that sheet. */
  wholeSheetProbability: number;
}

interface Removal {
  sheet: PackedSheet;
  path: NodePath;
}

/**
 * The ruin step: moves the panels of a few subtrees to `unplacedPanels`. Most removals make room
 * for a panel that has just been removed elsewhere, which lets panels move in chains.
 */
export function removeSubtrees(packing: Packing, options: RemovalOptions, random: Random): void {
  const removalCount = Math.ceil(random() * MAX_REMOVAL_COUNT);
  const removedPanels: PanelType[] = [];
  let previousSheet: PackedSheet | null = null;

  for (let index = 0; index < removalCount && packing.sheets.length > 0; index++) {
    const targets = index === 0 ? packing.unplacedPanels : removedPanels;
    const probability = index === 0 ? FIRST_TARGETED_PROBABILITY : LATER_TARGETED_PROBABILITY;
    let removal: Removal | null = null;
    if (targets.length > 0 && random() < probability) {
      const panelType = pickRandomItem(targets, random);
      removal = findTargetedRemoval(packing, panelType, previousSheet, random);
    }
    removal ??= pickRandomRemoval(packing, options, random);

    listPanels(removal.path.node, removedPanels);
    const root = removeNode(removal.path);
    previousSheet = root && createPackedSheet(root, packing.rules);
    if (previousSheet) replaceSheet(packing, removal.sheet, previousSheet);
    else removeSheet(packing, removal.sheet);
  }
  packing.unplacedPanels.push(...removedPanels);
}

/** Finds a small subtree whose removal leaves room for the panel. */
function findTargetedRemoval(
  { sheets }: Packing,
  { orientations, area }: PanelType,
  excludedSheet: PackedSheet | null,
  random: Random,
): Removal | null {
  const first = orientations[0];
  const last = orientations[orientations.length - 1];
  if (!first || !last) return null;
  const { sizeX: firstX, sizeY: firstY } = first;
  const { sizeX: lastX, sizeY: lastY } = last;
  let bestRemoval: Removal | null = null;
  let bestScore = Infinity;

  const offset = Math.floor(random() * sheets.length);
  for (let index = 0; index < SHEET_SAMPLE_SIZE && index < sheets.length; index++) {
    const sheet = sheets[(offset + index) % sheets.length];
    if (!sheet || sheet === excludedSheet) continue;

    const { slots } = sheet;
    for (let slotIndex = slots.length - 1; slotIndex >= 0; slotIndex--) {
      const slot = slots[slotIndex];
      if (!slot) continue;
      const { sizeX, sizeY } = slot;
      if ((sizeX < firstX || sizeY < firstY) && (sizeX < lastX || sizeY < lastY)) continue;
      const { panelArea } = slot.node;
      // An equal area means an identical panel, and exchanging those changes nothing.
      if (panelArea >= bestScore || panelArea === area) continue;
      const score = panelArea * (1 + AREA_NOISE * random());
      if (score < bestScore) {
        bestScore = score;
        bestRemoval = { sheet, path: slot };
      }
    }
  }
  return bestRemoval;
}

function pickRandomRemoval(
  { sheets, rules }: Packing,
  { tournamentSize, wholeSheetProbability }: RemovalOptions,
  random: Random,
): Removal {
  const sheet = pickEmptierSheet(sheets, tournamentSize, random);
  const maxPanelArea = MAX_SUBTREE_SIZE * rules.problem.meanPanelArea;

  let node = sheet.root;
  let parent: GroupPath | null = null;
  while (node.axis !== null) {
    const stopProbability = parent ? WHOLE_GROUP_PROBABILITY : wholeSheetProbability;
    if (node.panelArea <= maxPanelArea && random() < stopProbability) break;
    parent = { node, parent };
    node = pickRandomItem(node.children, random);
  }
  return { sheet, path: { node, parent } };
}

function pickEmptierSheet(
  sheets: readonly PackedSheet[],
  tournamentSize: number,
  random: Random,
): PackedSheet {
  let emptiestSheet = pickRandomItem(sheets, random);
  for (let count = 1; count < tournamentSize; count++) {
    const sheet = pickRandomItem(sheets, random);
    if (sheet.root.panelArea < emptiestSheet.root.panelArea) emptiestSheet = sheet;
  }
  return emptiestSheet;
}
