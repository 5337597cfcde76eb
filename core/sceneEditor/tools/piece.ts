import {
  defineFigure,
  getUnitSystem,
  isShorter,
  MAX_PANEL_THICKNESS_MM,
  type MeasurementSystem,
} from '../../construction';
import { getEyeDirection, type Projection, type ScreenPoint } from '../../drawing';
import { AXES, clampNumber, enclosePoints, getCenter, getCorners } from '../../geometry';
import { classifyCustomBox, createCustomBoxItem, MAX_SCENE_LENGTH_MM } from '../../project';
import type {
  Axis,
  Bounds,
  CustomBox,
  ProjectContent,
  Room,
  SceneItem,
  Unit,
  Vec3,
} from '../../types';
import { normalizeMm } from '../../units';
import { getItemRegion, getRoomRegion, mapAxes } from '../itemBox';
import { getSceneLimits } from '../room';
import type { Guide } from './guides';
import { getFixedAxis, getSnapToleranceMm, intersectPlane, type PointerView } from './pointer';
import { snapAlongAxis } from './snapping';

/** The third size of a cube whose two corners lie on one surface. */
const CUBE_SIZE_MM = defineFigure(600, 24);

export interface PieceOptions {
  shape: 'panel' | 'cube';
  panelThicknessMm: number;
  /** Whether the next piece starts when one is finished. */
  keepsGoing: boolean;
}

/** The sizes offered for a typed piece. */
export function getDefaultPieceBox(
  { shape, panelThicknessMm }: PieceOptions,
  unit: Unit,
): CustomBox {
  const sizeMm = CUBE_SIZE_MM[getUnitSystem(unit)];
  return { w: sizeMm, h: sizeMm, d: shape === 'panel' ? panelThicknessMm : sizeMm };
}

interface SurfacePoint {
  point: Vec3;
  normalAxis: Axis;
}

/** The floor or the far wall under `screenPoint`. */
function findRoomPoint(room: Room, projection: Projection, screenPoint: ScreenPoint) {
  const limits = getSceneLimits(room);
  for (const normalAxis of AXES) {
    const side = normalAxis === 'y' || projection.backward[normalAxis] > 0 ? 'start' : 'end';
    const point = intersectPlane(projection, screenPoint, normalAxis, limits[normalAxis][side]);
    if (!point) continue;
    const isInside = (axis: Axis) =>
      point[axis] >= limits[axis].start && point[axis] <= limits[axis].end;
    if (AXES.every(isInside)) return { point, normalAxis };
  }
  return null;
}

function findSurfacePoint(
  view: PointerView,
  screenPoint: ScreenPoint,
  room: Room | null,
  firstPoint: Vec3 | null,
): SurfacePoint | null {
  const projection = view.getProjection();
  const normalAxis = getFixedAxis(projection);
  // A front, side or top view shows no depth, so there the second corner takes the first one's.
  const staysInPlane = firstPoint !== null && projection.inverseDistance === 0;
  if (!staysInPlane) {
    const hit = view.pickAt(screenPoint);
    if (hit) {
      const { point, normal } = hit;
      const faceAxis = AXES.reduce((a, b) => (Math.abs(normal[b]) > Math.abs(normal[a]) ? b : a));
      return { point, normalAxis: faceAxis };
    }
    const roomPoint = room && findRoomPoint(room, projection, screenPoint);
    if (roomPoint) return roomPoint;
  }
  const point = intersectPlane(projection, screenPoint, normalAxis, firstPoint?.[normalAxis] ?? 0);
  return point && { point, normalAxis };
}

interface PointRequest {
  content: ProjectContent;
  view: PointerView;
  screenPoint: ScreenPoint;
  firstPoint: Vec3 | null;
  system: MeasurementSystem;
}

/** The snapped point on the furniture, wall or floor under `screenPoint`. */
export function findPiecePoint({ content, view, screenPoint, firstPoint, system }: PointRequest) {
  const { room } = content.settings;
  const surface = findSurfacePoint(view, screenPoint, room, firstPoint);
  if (!surface) return null;

  const limits = getSceneLimits(room);
  const region = mapAxes((axis) => {
    const start = clampNumber(surface.point[axis], limits[axis].start, limits[axis].end);
    return { start, end: start };
  });
  const options = {
    regions: content.items
      .filter(({ hidden }) => !hidden)
      .map((item) => getItemRegion(content, item)),
    roomRegion: getRoomRegion(room, 0),
    toleranceMm: getSnapToleranceMm(view.getProjection()),
    system,
  };
  return mapAxes((axis) => {
    const offsetMm =
      axis === surface.normalAxis ? 0 : snapAlongAxis(region, axis, options).offsetMm;
    return normalizeMm(region[axis].start + offsetMm);
  });
}

/**
 * The box between two opposite corners. Where they differ least, a panel gets its thickness, on the
 * side that faces the eye. Null when the corners are too close to enclose a face.
 */
export function getPieceBounds(
  [firstPoint, secondPoint]: [Vec3, Vec3],
  { shape, panelThicknessMm }: PieceOptions,
  projection: Projection,
  system: MeasurementSystem,
): Bounds | null {
  const { position, size } = enclosePoints([firstPoint, secondPoint]);
  const flatAxis = AXES.reduce((a, b) => (size[b] < size[a] ? b : a));
  const minSideMm = shape === 'panel' ? panelThicknessMm : MAX_PANEL_THICKNESS_MM;
  const isValidSide = (axis: Axis) =>
    isShorter(minSideMm, size[axis]) && size[axis] <= MAX_SCENE_LENGTH_MM;
  if (!AXES.every((axis) => axis === flatAxis || isValidSide(axis))) return null;
  if (shape === 'cube' && isValidSide(flatAxis)) {
    return { position, size };
  }

  const thicknessMm = shape === 'panel' ? panelThicknessMm : CUBE_SIZE_MM[system];
  const facesEye = normalizeMm(getEyeDirection(projection, firstPoint)[flatAxis]) >= 0;
  return {
    position: { ...position, [flatAxis]: firstPoint[flatAxis] - (facesEye ? 0 : thicknessMm) },
    size: { ...size, [flatAxis]: thicknessMm },
  };
}

export function createPieceItem(id: string, { position, size }: Bounds): SceneItem {
  const customBox = { w: normalizeMm(size.x), h: normalizeMm(size.y), d: normalizeMm(size.z) };
  return createCustomBoxItem({
    id,
    name: classifyCustomBox(customBox) === 'panel' ? 'Panel' : 'Cube',
    customBox,
    position: mapAxes((axis) => normalizeMm(position[axis])),
    finishId: 'oak',
  });
}

/** The edges of a piece. Those that start at `firstPoint`, far from the finger, show their length. */
export function createPieceGuides(bounds: Bounds, firstPoint: Vec3): Guide[] {
  const { position, size } = bounds;
  const center = getCenter(bounds);
  const sizedAxes = AXES.filter((axis) => size[axis] > MAX_PANEL_THICKNESS_MM);
  return sizedAxes.flatMap((axis) =>
    getCorners(bounds)
      .filter((corner) => corner[axis] === position[axis])
      .map((from) => {
        const isAtFirstPoint = AXES.every(
          (other) =>
            other === axis ||
            Math.sign(from[other] - center[other]) === Math.sign(firstPoint[other] - center[other]),
        );
        const to = { ...from, [axis]: from[axis] + size[axis] };
        return { from, to, lengthMm: isAtFirstPoint ? size[axis] : null };
      }),
  );
}
