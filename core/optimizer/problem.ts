import { ceilToUnits, floorToUnits } from './fixedPoint';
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

/** The panels of one part share one `Panel` object. */
export interface Panel extends Size {
  part: LayoutPart;
  /** A fraction of the usable sheet area, like every area in the search. */
  area: number;
  /** Those that the grain allows and that fit the sheet. */
  orientations: Orientation[];
}

/** A valid `LayoutInput` in the form that the search works on. */
export interface Problem {
  input: LayoutInput;
  panels: Panel[];
  usableSize: Size;
  kerf: number;
  trim: number;
  /** The smallest extent of any panel on each axis: a narrower space holds nothing. */
  minPanelSize: Size;
}

export function getUsableSize(input: LayoutInput): Size {
  const adjustment = ceilToUnits(input.kerfMm) - 2 * ceilToUnits(input.trimMm);
  return {
    sizeX: floorToUnits(input.sheetLengthMm) + adjustment,
    sizeY: floorToUnits(input.sheetWidthMm) + adjustment,
  };
}

export function createPanel(part: LayoutPart, input: LayoutInput): Panel {
  const usableSize = getUsableSize(input);
  const kerf = ceilToUnits(input.kerfMm);
  const sizeX = ceilToUnits(part.lengthMm) + kerf;
  const sizeY = ceilToUnits(part.widthMm) + kerf;

  const orientations = [{ sizeX, sizeY, rotated: false }];
  const isLocked = input.grain && part.grainLocked;
  if (!isLocked && sizeX !== sizeY)
    orientations.push({ sizeX: sizeY, sizeY: sizeX, rotated: true });

  return {
    part,
    sizeX,
    sizeY,
    area: (sizeX / usableSize.sizeX) * (sizeY / usableSize.sizeY),
    orientations: orientations.filter(
      (size) => size.sizeX <= usableSize.sizeX && size.sizeY <= usableSize.sizeY,
    ),
  };
}

export function createProblem(input: LayoutInput): Problem {
  const panels = input.parts.flatMap((part) =>
    new Array<Panel>(part.qty).fill(createPanel(part, input)),
  );
  const usableSize = getUsableSize(input);
  const minPanelSize = { ...usableSize };
  for (const { sizeX, sizeY } of panels.flatMap((panel) => panel.orientations)) {
    minPanelSize.sizeX = Math.min(minPanelSize.sizeX, sizeX);
    minPanelSize.sizeY = Math.min(minPanelSize.sizeY, sizeY);
  }
  return {
    input,
    panels,
    usableSize,
    kerf: ceilToUnits(input.kerfMm),
    trim: ceilToUnits(input.trimMm),
    minPanelSize,
  };
}
