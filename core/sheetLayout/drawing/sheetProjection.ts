import type { ScreenPoint, ScreenSize } from '../../drawing';
import type { SheetRectangle } from '../../optimizer';
import type { DrawingRect, SheetSize } from '../../types';
import { getSheetPanels, type RunSheet, type SheetPanel } from '../sheets';

export interface SheetView {
  /** Of the whole sheet, in points. */
  width: number;
  /** Turns the sheet a quarter turn clockwise, so that its length runs down the drawing. */
  isUpright?: boolean;
}

export interface SheetProjection extends ScreenSize {
  isUpright: boolean;
  projectRectangle(rectangle: SheetRectangle): DrawingRect;
}

export function createSheetProjection(
  { sheetLengthMm, sheetWidthMm }: SheetSize,
  { width, isUpright = false }: SheetView,
): SheetProjection {
  const pointsPerMm = width / (isUpright ? sheetWidthMm : sheetLengthMm);
  return {
    width,
    height: (isUpright ? sheetLengthMm : sheetWidthMm) * pointsPerMm,
    isUpright,
    projectRectangle(rectangle) {
      const x = rectangle.x * pointsPerMm;
      const y = rectangle.y * pointsPerMm;
      const sizeX = rectangle.sizeXMm * pointsPerMm;
      const sizeY = rectangle.sizeYMm * pointsPerMm;
      return isUpright
        ? { x: width - y - sizeY, y: x, width: sizeY, height: sizeX }
        : { x, y, width: sizeX, height: sizeY };
    },
  };
}

/** The largest drawing of a sheet within `bounds`. */
export function fitSheet(size: SheetSize, bounds: ScreenSize, isUpright = false): SheetProjection {
  const heightPerWidth = createSheetProjection(size, { width: 1, isUpright }).height;
  const width = Math.min(bounds.width, bounds.height / heightPerWidth);
  return createSheetProjection(size, { width, isUpright });
}

export function findPanelAt(
  sheet: RunSheet,
  projection: SheetProjection,
  point: ScreenPoint,
): SheetPanel | undefined {
  return getSheetPanels(sheet).find(({ placement }) => {
    const { x, y, width, height } = projection.projectRectangle(placement);
    return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
  });
}
