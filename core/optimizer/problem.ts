import { ceilToUnits, floorToUnits } from './fixedPoint';
import { sumBy } from './sumBy';
import type { LayoutInput, LayoutPart } from './types';

/**
 * Integer units, with one kerf added. Panels and sheet both carry that kerf, so panels that
 * touch here are one kerf apart on the real sheet.
 */
export interface Size {
  sizeX: number;
  sizeY: number;
}

export interface Orientation extends Size {
  rotated: boolean;
}

/** Panels that are interchangeable in a layout, even if they belong to different parts. */
export interface PanelType {
  /** One entry per panel. */
  parts: LayoutPart[];
  /** A fraction of the usable sheet area, like every area in the search. */
  area: number;
  orientations: Orientation[];
}

/** A valid `LayoutInput` in the form that the search works on. */
export interface Problem {
  input: LayoutInput;
  /** Largest area first. */
  panelTypes: PanelType[];
  panelCount: number;
  meanPanelArea: number;
  usableSize: Size;
  /** In square units. Dividing by it turns a size into an area. */
  usableArea: number;
  kerf: number;
  trim: number;
  /** The smallest extent of any panel on each axis: a narrower space holds nothing. */
  minPanelSize: Size;
}

function getUsableSize(input: LayoutInput): Size {
  const adjustment = ceilToUnits(input.kerfMm) - 2 * ceilToUnits(input.trimMm);
  return {
    sizeX: floorToUnits(input.sheetLengthMm) + adjustment,
    sizeY: floorToUnits(input.sheetWidthMm) + adjustment,
  };
}

/** The orientations that the grain allows and that fit the sheet. */
export function listOrientations(part: LayoutPart, input: LayoutInput): Orientation[] {
  const usableSize = getUsableSize(input);
  const kerf = ceilToUnits(input.kerfMm);
  const length = ceilToUnits(part.lengthMm) + kerf;
  const width = ceilToUnits(part.widthMm) + kerf;

  const orientations = [{ sizeX: length, sizeY: width, rotated: false }];
  const isLocked = input.grain && part.grainLocked;
  if (!isLocked && length !== width) {
    orientations.push({ sizeX: width, sizeY: length, rotated: true });
  }
  return orientations.filter(
    ({ sizeX, sizeY }) => sizeX <= usableSize.sizeX && sizeY <= usableSize.sizeY,
  );
}

export function createProblem(input: LayoutInput): Problem {
  const usableSize = getUsableSize(input);
  const usableArea = usableSize.sizeX * usableSize.sizeY;
  const minPanelSize = { ...usableSize };

  const panelTypesByKey = new Map<string, PanelType>();
  for (const part of input.parts.filter(({ qty }) => qty > 0)) {
    const orientations = listOrientations(part, input);
    let key = '';
    let area = 0;
    for (const { sizeX, sizeY, rotated } of orientations) {
      key += `${sizeX},${sizeY},${rotated};`;
      area = (sizeX * sizeY) / usableArea;
      minPanelSize.sizeX = Math.min(minPanelSize.sizeX, sizeX);
      minPanelSize.sizeY = Math.min(minPanelSize.sizeY, sizeY);
    }
    const panelType = panelTypesByKey.get(key) ?? { parts: [], area, orientations };
    panelTypesByKey.set(key, panelType);
    for (let count = 0; count < part.qty; count++) panelType.parts.push(part);
  }

  const panelTypes = [...panelTypesByKey.values()].sort((a, b) => b.area - a.area);
  const panelCount = sumBy(input.parts, (part) => part.qty);
  const totalArea = sumBy(panelTypes, ({ area, parts }) => area * parts.length);
  return {
    input,
    panelTypes,
    panelCount,
    meanPanelArea: totalArea / Math.max(1, panelCount),
    usableSize,
    usableArea,
    kerf: ceilToUnits(input.kerfMm),
    trim: ceilToUnits(input.trimMm),
    minPanelSize,
  };
}
