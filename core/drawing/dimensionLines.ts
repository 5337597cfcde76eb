import {
  AXES,
  clampNumber,
  encloseBounds,
  getCorners,
  ORIGIN,
  rotateAboutY,
  transformBoundsToScene,
  transformToScene,
  type ItemTransform,
} from '../geometry';
import type { Axis, Bounds, DesignItem, LengthDisplay, Vec3 } from '../types';
import { formatLengthValue, getPartPrecision } from '../units';
import { projectPoint, type Projection } from './projection';
import {
  areRectsOverlapping,
  getScreenDistance,
  getScreenNormal,
  interpolatePoint,
  type ScreenInsets,
  type ScreenPoint,
  type ScreenRect,
} from './screenGeometry';

export interface DimensionLine {
  /** x is the width, y the height and z the depth. */
  axis: Axis;
  start: ScreenPoint;
  end: ScreenPoint;
  label: string;
  labelRect: ScreenRect;
}

export interface DimensionOptions {
  display: LengthDisplay;
  /** The area that no control covers. A label that overflows it is moved inside. */
  viewRect: ScreenRect;
  /** Moves the height line to the rear, where doors and drawers do not cross it. */
  hasOpenFronts: boolean;
}

interface MeasuredBox {
  bounds: Bounds;
  transform: ItemTransform;
}

interface OutlineEdge {
  start: ScreenPoint;
  end: ScreenPoint;
  /** The unit normal that points away from the box. */
  outward: ScreenPoint;
}

/** The space that dimension lines need around a fitted design. */
export const DIMENSION_INSETS: ScreenInsets = { left: 38, top: 24, right: 38, bottom: 24 };

const LINE_OFFSET = 16;
const LABEL_HEIGHT = 24;
const LABEL_PADDING = 9;
const LABEL_MARGIN = 3;
const LABEL_CHARACTER_WIDTH = 7.4;
/** How much of its line must show on each side of a label that sits on it. */
const LABEL_CLEARANCE = 6;
/** An axis that is foreshortened below this share of its length gets no line. */
const MIN_FORESHORTENING = 0.15;

/** The screen direction in which each dimension lies from the box. */
function getPreferredSides(
  box: MeasuredBox,
  projection: Projection,
  hasOpenFronts: boolean,
): Record<Axis, ScreenPoint> {
  const isFrontOnLeft = rotateAboutY(projection.right, -box.transform.rotationY).z < 0;
  // The small x components decide the side of a line that runs straight up the screen.
  return {
    x: { x: -0.01, y: -1 },
    y: { x: hasOpenFronts && isFrontOnLeft ? 1 : -1, y: 0 },
    z: { x: 0.01, y: 1 },
  };
}

/** One item is measured by its carcass, as in the editor's fields; several by their extent. */
export function getMeasuredBox(items: readonly DesignItem[]): MeasuredBox {
  const [item] = items;
  if (item && items.length === 1) return { bounds: item.model.carcassBounds, transform: item };
  const itemBounds = items.map((each) => transformBoundsToScene(each.model.overallBounds, each));
  return { bounds: encloseBounds(itemBounds), transform: { position: ORIGIN, rotationY: 0 } };
}

/** `box` with any legs under it, which the depth line would otherwise cross. */
function includeLegs(box: MeasuredBox, items: readonly DesignItem[]): MeasuredBox {
  const [item] = items;
  if (!item || items.length > 1) return box;
  const { position, size } = item.model.overallBounds;
  const bounds = {
    position: { ...box.bounds.position, y: position.y },
    size: { ...box.bounds.size, y: size.y },
  };
  return { ...box, bounds };
}

function movePoint(point: ScreenPoint, direction: ScreenPoint, distance: number): ScreenPoint {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

/** Of the four edges along `axis`, the outermost toward `side`. */
function findOutlineEdge(
  { bounds, transform }: MeasuredBox,
  axis: Axis,
  side: ScreenPoint,
  projection: Projection,
): OutlineEdge | null {
  const projectCorner = (point: Vec3) =>
    projectPoint(projection, transformToScene(point, transform));
  const corners = getCorners(bounds);
  const screenCorners = corners.map(projectCorner);

  for (const corner of corners.filter((each) => each[axis] === bounds.position[axis])) {
    const start = projectCorner(corner);
    const end = projectCorner({ ...corner, [axis]: corner[axis] + bounds.size[axis] });
    const length = getScreenDistance(start, end);
    if (length <= bounds.size[axis] * projection.pointsPerMm * MIN_FORESHORTENING) continue;

    const normal = getScreenNormal(start, end);
    const sign = normal.x * side.x + normal.y * side.y < 0 ? -1 : 1;
    const outward = { x: normal.x * sign, y: normal.y * sign };
    const isOutermost = screenCorners.every(
      ({ x, y }) => (x - start.x) * outward.x + (y - start.y) * outward.y < 1,
    );
    if (isOutermost) return { start, end, outward };
  }
  return null;
}

export function createLabelRect(label: string, { x, y }: ScreenPoint): ScreenRect {
  const halfWidth = (label.length * LABEL_CHARACTER_WIDTH) / 2 + LABEL_PADDING;
  const halfHeight = LABEL_HEIGHT / 2;
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}

/** Shifts a label's `center` by its own size at most, so that it stays with its line. */
function shiftIntoRange(center: number, halfSize: number, min: number, max: number): number {
  const overflow =
    center - clampNumber(center, min + halfSize + LABEL_MARGIN, max - halfSize - LABEL_MARGIN);
  return center - clampNumber(overflow, -2 * halfSize, 2 * halfSize);
}

/** Centres the label on its line, or beside it when the line is short or the centre is occupied. */
function getLabelRect(
  label: string,
  line: OutlineEdge,
  occupiedRects: ScreenRect[],
  viewRect: ScreenRect,
): ScreenRect {
  const { start, end, outward } = line;
  const { right: halfWidth, bottom: halfHeight } = createLabelRect(label, { x: 0, y: 0 });
  const middle = interpolatePoint(start, end, 0.5);
  const fitsOnLine =
    Math.abs(end.x - start.x) / 2 > halfWidth + LABEL_CLEARANCE ||
    Math.abs(end.y - start.y) / 2 > halfHeight + LABEL_CLEARANCE;
  const besideOffset = Math.abs(outward.x) * (halfWidth - halfHeight) + halfHeight + 3;

  for (let offset = fitsOnLine ? 0 : besideOffset; ; offset += LABEL_CLEARANCE) {
    const { x, y } = movePoint(middle, outward, offset);
    const rect = createLabelRect(label, {
      x: shiftIntoRange(x, halfWidth, viewRect.left, viewRect.right),
      y: shiftIntoRange(y, halfHeight, viewRect.top, viewRect.bottom),
    });
    if (!occupiedRects.some((occupied) => areRectsOverlapping(rect, occupied))) return rect;
  }
}

/** Width, height and depth lines just outside the outline of `items`. No two labels overlap. */
export function layOutDimensionLines(
  items: readonly DesignItem[],
  projection: Projection,
  { display, viewRect, hasOpenFronts }: DimensionOptions,
): DimensionLine[] {
  const box = getMeasuredBox(items);
  const sides = getPreferredSides(box, projection, hasOpenFronts);
  const lines: DimensionLine[] = [];
  for (const axis of AXES) {
    const edge = findOutlineEdge(
      axis === 'z' ? includeLegs(box, items) : box,
      axis,
      sides[axis],
      projection,
    );
    if (!edge) continue;
    const start = movePoint(edge.start, edge.outward, LINE_OFFSET);
    const end = movePoint(edge.end, edge.outward, LINE_OFFSET);
    const label = formatLengthValue(box.bounds.size[axis], display.unit, getPartPrecision(display));
    const occupiedRects = lines.map((line) => line.labelRect);
    const labelRect = getLabelRect(label, { ...edge, start, end }, occupiedRects, viewRect);
    lines.push({ axis, start, end, label, labelRect });
  }
  return lines;
}
