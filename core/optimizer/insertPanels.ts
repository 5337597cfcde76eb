import { createPanelNode } from './cutTree';
import { createPackedSheet, fillRectangle } from './packedSheet';
import type { FreeRectangle, PackedSheet } from './packedSheet';
import { replaceSheet } from './packing';
import type { Packing } from './packing';
import type { Orientation, PanelType, Size } from './problem';
import { pickRandomItem } from './random';
import type { Random } from './random';

const ORDER_NOISE = 0.45;

export interface InsertionOptions {
  /** Heavier panels are inserted first. */
  getWeight: (panelType: PanelType) => number;
  /** The insertion stops once the panels that do not fit weigh more than this. */
  maxUnplacedWeight: number;
  /** The probability of ignoring a position that is better than the best so far. */
  skipProbability: number;
  /** How much estimated waste counts beside the free rectangle's area. Each call draws one. */
  wasteWeights: readonly number[];
}

interface Position {
  sheet: PackedSheet;
  rectangle: FreeRectangle;
  orientation: Orientation;
}

/**
 * The recreate step: inserts `unplacedPanels` by randomized best fit. Returns the weight of those
 * that stay unplaced, or Infinity when it stopped early and the packing must be discarded.
 */
export function insertPanels(packing: Packing, options: InsertionOptions, random: Random): number {
  const { getWeight, maxUnplacedWeight, skipProbability, wasteWeights } = options;
  const wasteWeight = pickRandomItem(wasteWeights, random) / packing.rules.problem.usableArea;
  const queue = packing.unplacedPanels
    .map((panelType) => ({
      panelType,
      priority: getWeight(panelType) * (1 + ORDER_NOISE * random()),
    }))
    .sort((a, b) => b.priority - a.priority);

  packing.unplacedPanels = [];
  let unplacedWeight = 0;
  for (const { panelType } of queue) {
    const position = findPosition(packing.sheets, panelType, wasteWeight, skipProbability, random);
    if (position) {
      const panelNode = createPanelNode(panelType, position.orientation);
      const root = fillRectangle(position.rectangle, panelNode);
      replaceSheet(packing, position.sheet, createPackedSheet(root, packing.rules));
    } else if (packing.sheets.length < packing.sheetLimit) {
      const root = createPanelNode(panelType, pickRandomItem(panelType.orientations, random));
      packing.sheets.push(createPackedSheet(root, packing.rules));
    } else {
      packing.unplacedPanels.push(panelType);
      unplacedWeight += getWeight(panelType);
      if (unplacedWeight > maxUnplacedWeight) return Infinity;
    }
  }
  return unplacedWeight;
}

function findPosition(
  sheets: readonly PackedSheet[],
  { area, orientations }: PanelType,
  wasteWeight: number,
  skipProbability: number,
  random: Random,
): Position | null {
  let bestPosition: Position | null = null;
  let bestScore = Infinity;
  for (let sheetIndex = 0; sheetIndex < sheets.length; sheetIndex++) {
    const sheet = sheets[sheetIndex];
    if (!sheet || sheet.maxFreeArea < area) continue;

    const { freeRectangles } = sheet;
    for (let rectangleIndex = 0; rectangleIndex < freeRectangles.length; rectangleIndex++) {
      const rectangle = freeRectangles[rectangleIndex];
      if (!rectangle || rectangle.area < area || rectangle.area >= bestScore) continue;

      for (let index = 0; index < orientations.length; index++) {
        const orientation = orientations[index];
        if (!orientation) continue;
        if (orientation.sizeX > rectangle.sizeX || orientation.sizeY > rectangle.sizeY) continue;
        const score = rectangle.area + wasteWeight * estimateWaste(rectangle, orientation);
        if (score < bestScore && (!bestPosition || random() >= skipProbability)) {
          bestScore = score;
          bestPosition = { sheet, rectangle, orientation };
        }
      }
    }
  }
  return bestPosition;
}

/**
 * In square units: the step between the panel and its neighbour, plus the margins that would
 * remain if the rectangle were tiled with this panel.
 */
function estimateWaste(rectangle: FreeRectangle, { sizeX, sizeY }: Size): number {
  const { node } = rectangle;
  const stepArea =
    rectangle.axis === 'x'
      ? Math.max((node.sizeY - sizeY) * sizeX, (sizeY - node.sizeY) * node.sizeX)
      : Math.max((node.sizeX - sizeX) * sizeY, (sizeX - node.sizeX) * node.sizeY);
  return stepArea + Math.min((rectangle.sizeX % sizeX) * sizeY, (rectangle.sizeY % sizeY) * sizeX);
}
