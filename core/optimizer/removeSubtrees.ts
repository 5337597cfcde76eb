import { listPanels, removeNode } from './cutTree';
import type { GroupPath, NodePath } from './cutTree';
import type { PackedSheet } from './packedSheet';
import { addSheet, removeSheet } from './packing';
import type { Packing } from './packing';
import type { PanelType } from './problem';
import { pickRandomItem } from './random';
import type { Random } from './random';

const MAX_REMOVAL_COUNT = 4;
/** The probability that the first removal makes room for a panel that was already unplaced. */
const FIRST_TARGETED_PROBABILITY = 0.4;
/** The probability that a later removal makes room for a panel that an earlier one removed. */
const LATER_TARGETED_PROBABILITY = 0.8;
const SAME_SHEET_PROBABILITY = 0.2;
const WHOLE_SHEET_PROBABILITY = 0.12;
const WHOLE_GROUP_PROBABILITY = 0.4;
/** In mean panel areas. A larger subtree is slow to reinsert, and rarely fits again. */
const MAX_SUBTREE_SIZE = 10;
/** A targeted removal looks at this many sheets. */
const SHEET_SAMPLE_SIZE = 8;
const AREA_NOISE = 0.3;

interface Removal {
  sheet: PackedSheet;
  path: NodePath;
}

/**
 * The ruin step: moves the panels of a few subtrees to `unplacedPanels`. Most removals make room
 * for a panel that has just been removed elsewhere, which lets panels move in chains.
 */
export function removeSubtrees(packing: Packing, random: Random): void {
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
    removal ??= pickRandomRemoval(packing, previousSheet, random);

    removedPanels.push(...listPanels(removal.path.node));
    removeSheet(packing, removal.sheet);
    const root = removeNode(removal.path);
    previousSheet = root && addSheet(packing, root);
  }
  packing.unplacedPanels.push(...removedPanels);
}

/** Finds a small subtree whose removal leaves room for the panel. */
function findTargetedRemoval(
  { sheets, rules }: Packing,
  { orientations, area }: PanelType,
  excludedSheet: PackedSheet | null,
  random: Random,
): Removal | null {
  const first = orientations[0];
  const last = orientations[orientations.length - 1];
  if (!first || !last) return null;
  let bestRemoval: Removal | null = null;
  let bestScore = Infinity;

  /** Removing `path.node` frees `sizeX` by `sizeY`, which is enough for the panel. */
  const visitNode = (sheet: PackedSheet, path: NodePath, sizeX: number, sizeY: number) => {
    const { node } = path;
    // An equal area means an identical panel, and exchanging those changes nothing.
    if (node.panelArea < bestScore && node.panelArea !== area) {
      const score = node.panelArea * (1 + AREA_NOISE * random());
      if (score < bestScore) {
        bestScore = score;
        bestRemoval = { sheet, path };
      }
    }
    if (node.axis === null) return;

    const { axis, children } = node;
    const parent = { node, parent: path.parent };
    for (let index = 0; index < children.length; index++) {
      const child = children[index];
      if (!child) continue;
      const freeX = axis === 'x' ? sizeX - node.sizeX + child.sizeX : sizeX;
      const freeY = axis === 'y' ? sizeY - node.sizeY + child.sizeY : sizeY;
      if (
        (freeX >= first.sizeX && freeY >= first.sizeY) ||
        (freeX >= last.sizeX && freeY >= last.sizeY)
      ) {
        visitNode(sheet, { node: child, parent }, freeX, freeY);
      }
    }
  };

  const { sizeX, sizeY } = rules.problem.usableSize;
  const offset = Math.floor(random() * sheets.length);
  for (let index = 0; index < SHEET_SAMPLE_SIZE && index < sheets.length; index++) {
    const sheet = sheets[(offset + index) % sheets.length];
    if (sheet && sheet !== excludedSheet) {
      visitNode(sheet, { node: sheet.root, parent: null }, sizeX, sizeY);
    }
  }
  return bestRemoval;
}

function pickRandomRemoval(
  { sheets, rules }: Packing,
  previousSheet: PackedSheet | null,
  random: Random,
): Removal {
  const sheet =
    previousSheet && random() < SAME_SHEET_PROBABILITY
      ? previousSheet
      : pickEmptierSheet(sheets, random);
  const maxPanelArea = MAX_SUBTREE_SIZE * rules.problem.meanPanelArea;

  let node = sheet.root;
  let parent: GroupPath | null = null;
  while (node.axis !== null) {
    const stopProbability = parent ? WHOLE_GROUP_PROBABILITY : WHOLE_SHEET_PROBABILITY;
    if (node.panelArea <= maxPanelArea && random() < stopProbability) break;
    parent = { node, parent };
    node = pickRandomItem(node.children, random);
  }
  return { sheet, path: { node, parent } };
}

function pickEmptierSheet(sheets: readonly PackedSheet[], random: Random): PackedSheet {
  const first = pickRandomItem(sheets, random);
  const second = pickRandomItem(sheets, random);
  return first.root.panelArea <= second.root.panelArea ? first : second;
}
