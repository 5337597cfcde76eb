import type { ScreenPoint, ScreenSize } from '@core/drawing';

export const MAX_ZOOM = 8;

/** `x` and `y` are the offset of the sheet's centre from the viewport's, in points. */
export interface SheetCamera extends ScreenPoint {
  zoom: number;
}

export interface CameraBounds {
  viewport: ScreenSize;
  /** The size of the drawing at zoom 1. */
  sheet: ScreenSize;
  /** How far an edge of the sheet can be dragged into the viewport. */
  margin: number;
}

export const FITTED_CAMERA: SheetCamera = { zoom: 1, x: 0, y: 0 };

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function panCamera(
  { zoom, x, y }: SheetCamera,
  offset: ScreenPoint,
  { viewport, sheet, margin }: CameraBounds,
): SheetCamera {
  'worklet';
  const maxX = Math.max(0, (sheet.width * zoom - viewport.width) / 2 + margin);
  const maxY = Math.max(0, (sheet.height * zoom - viewport.height) / 2 + margin);
  return {
    zoom,
    x: clampValue(x + offset.x, -maxX, maxX),
    y: clampValue(y + offset.y, -maxY, maxY),
  };
}

/** Keeps what is at the viewport's point `focus` in place. */
export function zoomCamera(
  camera: SheetCamera,
  factor: number,
  focus: ScreenPoint,
  bounds: CameraBounds,
): SheetCamera {
  'worklet';
  const zoom = clampValue(camera.zoom * factor, 1, MAX_ZOOM);
  const growth = zoom / camera.zoom - 1;
  const offset = {
    x: (bounds.viewport.width / 2 + camera.x - focus.x) * growth,
    y: (bounds.viewport.height / 2 + camera.y - focus.y) * growth,
  };
  return panCamera({ zoom, x: camera.x, y: camera.y }, offset, bounds);
}

/** The point of the drawing at zoom 1 that shows at the viewport's `point`. */
export function convertToSheetPoint(
  point: ScreenPoint,
  { zoom, x, y }: SheetCamera,
  { viewport, sheet }: CameraBounds,
): ScreenPoint {
  return {
    x: (point.x - viewport.width / 2 - x) / zoom + sheet.width / 2,
    y: (point.y - viewport.height / 2 - y) / zoom + sheet.height / 2,
  };
}
