import { getDotProduct, rotateAboutY, scaleVector } from '../geometry';
import type { Axis, Vec3 } from '../types';
import type { OrientedBox } from './orientedBox';
import { getEyeDirection, projectPoint, type Projection } from './projection';
import { encloseScreenPoints, type ScreenPoint, type ScreenRect } from './screenGeometry';

export type Quad = readonly [ScreenPoint, ScreenPoint, ScreenPoint, ScreenPoint];

/** A face that looks toward the eye. */
export interface ProjectedFace {
  axis: Axis;
  /** The outward unit normal, in scene coordinates. */
  normal: Vec3;
  /** Its first side runs along `FACE_AXES[axis][0]` and its second along `FACE_AXES[axis][1]`. */
  quad: Quad;
}

export interface ProjectedBox {
  box: OrientedBox;
  /** The box's own unit axes, in scene coordinates. */
  axes: Record<Axis, Vec3>;
  eyeDirection: Vec3;
  corners: readonly ScreenPoint[];
  rect: ScreenRect;
  faces: ProjectedFace[];
}

export const FACE_AXES: Record<Axis, readonly [Axis, Axis]> = {
  x: ['z', 'y'],
  y: ['x', 'z'],
  z: ['x', 'y'],
};

const UNIT_X: Vec3 = { x: 1, y: 0, z: 0 };
const UNIT_Y: Vec3 = { x: 0, y: 1, z: 0 };

/** `box` is in scene coordinates. */
export function projectBox(box: OrientedBox, projection: Projection): ProjectedBox {
  const { center, size } = box;
  const axisX = rotateAboutY(UNIT_X, box.rotationY);
  const axes = { x: axisX, y: UNIT_Y, z: { x: -axisX.z, y: 0, z: axisX.x } };
  const projectCorner = (signX: number, signY: number, signZ: number) =>
    projectPoint(projection, {
      x: center.x + (signX * size.x * axes.x.x + signZ * size.z * axes.z.x) / 2,
      y: center.y + (signY * size.y) / 2,
      z: center.z + (signX * size.x * axes.x.z + signZ * size.z * axes.z.z) / 2,
    });
  const projectLevel = (signY: number): Quad => [
    projectCorner(-1, signY, -1),
    projectCorner(1, signY, -1),
    projectCorner(1, signY, 1),
    projectCorner(-1, signY, 1),
  ];
  const bottom = projectLevel(-1);
  const top = projectLevel(1);

  const eyeDirection = getEyeDirection(projection, center);
  const faces: ProjectedFace[] = [];
  const addVisibleFace = (axis: Axis, minQuad: Quad, maxQuad: Quad) => {
    const eyeOffset = getDotProduct(eyeDirection, axes[axis]);
    const faceOffset = (size[axis] / 2) * projection.inverseDistance;
    if (eyeOffset > faceOffset) {
      faces.push({ axis, normal: axes[axis], quad: maxQuad });
    } else if (eyeOffset < -faceOffset) {
      faces.push({ axis, normal: scaleVector(axes[axis], -1), quad: minQuad });
    }
  };
  addVisibleFace(
    'x',
    [bottom[0], bottom[3], top[3], top[0]],
    [bottom[1], bottom[2], top[2], top[1]],
  );
  addVisibleFace('y', bottom, top);
  addVisibleFace(
    'z',
    [bottom[0], bottom[1], top[1], top[0]],
    [bottom[3], bottom[2], top[2], top[3]],
  );

  const corners = bottom.concat(top);
  return { box, axes, eyeDirection, corners, rect: encloseScreenPoints(corners), faces };
}
