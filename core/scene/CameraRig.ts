import {
  createProjection,
  fitCameraPose,
  interpolatePoint,
  projectPoint,
  type CameraPose,
  type Orientation,
  type Projection,
  type ScreenPoint,
  type ScreenRect,
} from '../drawing';
import {
  addVectors,
  clampNumber,
  enclosePoints,
  getDotProduct,
  getVectorLength,
  interpolateNumber,
  ORIGIN,
  scaleVector,
  subtractVectors,
} from '../geometry';
import { motion } from '../theme';
import type { Vec3 } from '../types';
import { areFieldsIdentical } from './areFieldsIdentical';
import { Transition } from './Transition';

/** What a fitted camera shows, and where on the screen. */
export interface Framing {
  points: readonly Vec3[];
  rect: ScreenRect;
}

const MIN_ELEVATION_DEG = -30;
const MAX_ELEVATION_DEG = 90;
const MIN_ZOOM = 0.3;
const MAX_ZOOM = 20;

function interpolateCameraPose(from: CameraPose, to: CameraPose, fraction: number): CameraPose {
  const fullTurnsDeg = Math.round((to.azimuthDeg - from.azimuthDeg) / 360) * 360;
  return {
    azimuthDeg: interpolateNumber(from.azimuthDeg + fullTurnsDeg, to.azimuthDeg, fraction),
    elevationDeg: interpolateNumber(from.elevationDeg, to.elevationDeg, fraction),
    target: addVectors(from.target, scaleVector(subtractVectors(to.target, from.target), fraction)),
    screenTarget: interpolatePoint(from.screenTarget, to.screenTarget, fraction),
    pointsPerMm: interpolateNumber(from.pointsPerMm, to.pointsPerMm, fraction),
    inverseDistance: interpolateNumber(from.inverseDistance, to.inverseDistance, fraction),
  };
}

/**
 * A fitted pose with the user's orbit, zoom and pan on top. Zoom and pan scale and shift the picture
 * and do not move the eye, so the design follows the fingers exactly, the eye never enters the
 * furniture, and the depth range stays narrow.
 */
export class CameraRig {
  private fittedOrientation: Orientation;
  private fittedPose: CameraPose;
  private zoomFactor = 1;
  /** From the fitted target to the pivot: the point that stays mid-screen during an orbit. */
  private panOffset = ORIGIN;
  private readonly transition: Transition<Projection>;

  constructor(
    private framing: Framing,
    private orientation: Orientation,
  ) {
    this.fittedOrientation = orientation;
    this.fittedPose = fitCameraPose(framing.points, orientation, framing.rect);
    this.transition = new Transition(this.getGoal(), motion.entranceMs, (from, to, fraction) =>
      createProjection(interpolateCameraPose(from, to, fraction)),
    );
  }

  /** The same object for as long as the camera is still. */
  get projection(): Projection {
    return this.transition.value;
  }

  get isMoving(): boolean {
    return this.transition.isRunning;
  }

  advanceTime(elapsedMs: number): void {
    this.transition.advanceTime(elapsedMs);
  }

  /** Eases to frame `points`, and keeps the user's orbit, zoom and pan. */
  setPoints(points: readonly Vec3[]): void {
    this.setFraming({ ...this.framing, points });
  }

  /** Eases the picture into `rect`, and keeps the user's orbit, zoom and pan. */
  setRect(rect: ScreenRect): void {
    if (!areFieldsIdentical(rect, this.framing.rect)) this.setFraming({ ...this.framing, rect });
  }

  /** Eases to show all of `points`, and drops the user's zoom and pan. */
  fitPoints(points: readonly Vec3[], orientation = this.orientation): void {
    this.orientation = orientation;
    this.fittedOrientation = orientation;
    this.zoomFactor = 1;
    this.panOffset = ORIGIN;
    this.setPoints(points);
  }

  orbitBy(azimuthDeg: number, elevationDeg: number): void {
    const previous = this.orientation;
    this.orientation = {
      azimuthDeg: previous.azimuthDeg + azimuthDeg,
      elevationDeg: clampNumber(
        previous.elevationDeg + elevationDeg,
        MIN_ELEVATION_DEG,
        MAX_ELEVATION_DEG,
      ),
      isParallel: false,
    };
    if (previous.isParallel) {
      this.fittedOrientation = this.orientation;
      this.setFraming(this.framing);
    } else {
      this.transition.setGoal(this.getGoal());
    }
  }

  /** What is under `focus` stays there. */
  zoomBy(factor: number, focus: ScreenPoint = this.fittedPose.screenTarget): void {
    const zoomFactor = clampNumber(this.zoomFactor * factor, MIN_ZOOM, MAX_ZOOM);
    const shift = 1 - zoomFactor / this.zoomFactor;
    const { screenTarget } = this.fittedPose;
    this.zoomFactor = zoomFactor;
    this.panBy((focus.x - screenTarget.x) * shift, (focus.y - screenTarget.y) * shift);
  }

  /** Moves the picture by screen points. The pivot stays near the framed points. */
  panBy(deltaX: number, deltaY: number): void {
    const { right, up, backward, pointsPerMm, inverseDistance } = this.getGoal();
    const mmPerPoint =
      (1 - getDotProduct(this.panOffset, backward) * inverseDistance) / pointsPerMm;
    const delta = addVectors(scaleVector(right, -deltaX), scaleVector(up, deltaY));
    const offset = addVectors(this.panOffset, scaleVector(delta, mmPerPoint));
    const maxOffsetMm = getVectorLength(enclosePoints(this.framing.points).size);
    const offsetMm = getVectorLength(offset);
    this.panOffset = offsetMm > maxOffsetMm ? scaleVector(offset, maxOffsetMm / offsetMm) : offset;
    this.transition.setGoal(this.getGoal());
  }

  private setFraming(framing: Framing): void {
    this.framing = framing;
    this.fittedPose = fitCameraPose(framing.points, this.fittedOrientation, framing.rect);
    this.transition.animateTo(this.getGoal());
  }

  private getGoal(): Projection {
    const { target, screenTarget, pointsPerMm } = this.fittedPose;
    const unpanned = createProjection({
      ...this.fittedPose,
      azimuthDeg: this.orientation.azimuthDeg,
      elevationDeg: this.orientation.elevationDeg,
      pointsPerMm: pointsPerMm * this.zoomFactor,
    });
    const pivot = projectPoint(unpanned, addVectors(target, this.panOffset));
    return {
      ...unpanned,
      screenTarget: { x: 2 * screenTarget.x - pivot.x, y: 2 * screenTarget.y - pivot.y },
    };
  }
}
