import {
  createRay,
  DIMENSION_INSETS,
  getInnerRect,
  getViewOrientation,
  layOutDimensionLines,
  projectPoint,
  type DimensionLine,
  type Projection,
  type Ray,
  type ScreenInsets,
  type ScreenPoint,
  type ScreenRect,
  type ScreenSize,
  type ViewName,
} from '../drawing';
import { spacing } from '../theme';
import type { Design, LengthDisplay, Vec3 } from '../types';
import { CameraRig } from './CameraRig';
import { DesignScene } from './DesignScene';
import { FrameScheduler, type FrameClock } from './FrameScheduler';
import { findNearestPick, type ScenePick } from './picking';
import type { SceneSurface } from './sceneSurface';
import { Transition } from './Transition';
import { getModelPose, interpolateModelPose, type SceneViewState } from './viewState';

export interface SceneInputs {
  design: Design;
  viewState: SceneViewState;
  /** The view's size in points. */
  size: ScreenSize;
  /** What overlays cover. The design is fitted into the rest. */
  insets: ScreenInsets;
  /** The unit of the dimension lines, or null for none. */
  dimensions: LengthDisplay | null;
  /** Whether the framing follows changes of the design. */
  autoFit: boolean;
  reducedMotion: boolean;
  /** An inactive view draws nothing. */
  isActive: boolean;
}

const INITIAL_INPUTS: SceneInputs = {
  design: { items: [], room: null },
  viewState: {},
  size: { width: 0, height: 0 },
  insets: {},
  dimensions: null,
  autoFit: true,
  reducedMotion: false,
  isActive: true,
};
const MARGINS = { left: spacing.lg, top: spacing.md, right: spacing.lg, bottom: spacing.lg };
const POSE_DURATION_MS = 550;
const ORBIT_DEG_PER_POINT = 0.45;
/** A drawing buffer takes its new size, and loses its content, some frames after the layout. */
const RESIZE_FRAME_COUNT = 6;

/**
 * A 3D view without a platform. A host supplies a surface, inputs and gestures, and the controller
 * draws a frame whenever the picture changes. Picking and projection also work without a surface.
 */
export class SceneController {
  private inputs = INITIAL_INPUTS;
  private surface: SceneSurface | null = null;
  private viewName: ViewName = 'threeQuarter';
  private readonly scene = new DesignScene();
  private readonly pose = new Transition(getModelPose({}), POSE_DURATION_MS, interpolateModelPose);
  private readonly rig = new CameraRig(
    { points: this.scene.getFramedPoints(), rect: this.getFreeRect() },
    getViewOrientation(this.viewName, this.inputs.design),
  );
  private readonly listeners = new Set<() => void>();
  private readonly scheduler: FrameScheduler;

  constructor(clock: FrameClock) {
    this.scheduler = new FrameScheduler(clock, (elapsedMs) => this.drawFrame(elapsedMs));
  }

  /** Disposes of the previous surface. Pass null when the view goes away. */
  setSurface(surface: SceneSurface | null): void {
    this.scene.releaseGlResources();
    this.surface?.dispose();
    this.surface = surface;
    this.requestRedraw(RESIZE_FRAME_COUNT);
  }

  /** Inputs that `changes` leaves out keep their values. */
  setInputs(changes: Partial<SceneInputs>): void {
    const previous = this.inputs;
    this.inputs = { ...previous, ...changes };
    const { design, viewState, size, dimensions, autoFit, isActive } = this.inputs;

    this.pose.animateTo(getModelPose(viewState));
    const hasSceneChanged = this.updateScene();
    this.rig.setRect(this.getFreeRect());
    if (autoFit && !previous.autoFit) this.rig.setPoints(this.scene.getFramedPoints());

    const isFirstPicture = previous.size.width === 0 || previous.design === INITIAL_INPUTS.design;
    if (isFirstPicture) {
      this.rig.fitPoints(this.scene.getFramedPoints(), getViewOrientation(this.viewName, design));
      this.advanceTime(Infinity);
    }

    const isResized = size.width !== previous.size.width || size.height !== previous.size.height;
    if (isResized || isActive !== previous.isActive) {
      this.requestRedraw(RESIZE_FRAME_COUNT);
    } else if (hasSceneChanged || this.isAnimating()) {
      this.requestRedraw();
    } else if (dimensions !== previous.dimensions) {
      this.notifyListeners();
    }
  }

  /** `threeQuarter` also stands for any orientation that the user has orbited to. */
  getView(): ViewName {
    return this.viewName;
  }

  setView(viewName: ViewName): void {
    this.viewName = viewName;
    const orientation = getViewOrientation(viewName, this.inputs.design);
    this.rig.fitPoints(this.scene.getFramedPoints(), orientation);
    this.requestRedraw();
  }

  /** Shows the whole design from the current direction. */
  fitView(): void {
    this.rig.fitPoints(this.scene.getFramedPoints());
    this.requestRedraw();
  }

  /** Positive angles move the eye to the right and up. */
  orbitBy(azimuthDeg: number, elevationDeg: number): void {
    this.viewName = 'threeQuarter';
    this.rig.orbitBy(azimuthDeg, elevationDeg);
    this.requestRedraw();
  }

  /** Turns the design with a pointer that moved by screen points. */
  orbitByDrag(deltaX: number, deltaY: number): void {
    this.orbitBy(-deltaX * ORBIT_DEG_PER_POINT, deltaY * ORBIT_DEG_PER_POINT);
  }

  zoomBy(factor: number, focus?: ScreenPoint): void {
    this.rig.zoomBy(factor, focus);
    this.requestRedraw();
  }

  panBy(deltaX: number, deltaY: number): void {
    this.rig.panBy(deltaX, deltaY);
    this.requestRedraw();
  }

  /** The same object for as long as the camera is still. */
  getProjection(): Projection {
    return this.rig.projection;
  }

  projectPoint(point: Vec3): ScreenPoint {
    return projectPoint(this.rig.projection, point);
  }

  getRay(screenPoint: ScreenPoint): Ray {
    return createRay(this.rig.projection, screenPoint);
  }

  pickAt(screenPoint: ScreenPoint): ScenePick | null {
    return findNearestPick(this.scene.getObjects(), this.getRay(screenPoint));
  }

  /** Measures the selected items or else all visible ones. An exploded view has no lines. */
  getDimensionLines(): DimensionLine[] {
    const { dimensions, viewState, size, insets } = this.inputs;
    const { openAmount, motionAmounts, explodeAmount } = getModelPose(viewState);
    if (!dimensions || size.width === 0 || explodeAmount > 0) return [];

    const items = this.scene.getObjects().map(({ item }) => item);
    const selectedItems = items.filter(({ id }) => viewState.selectedItemIds?.includes(id));
    const measuredItems = selectedItems.length > 0 ? selectedItems : items;
    return layOutDimensionLines(measuredItems, this.rig.projection, {
      display: dimensions,
      viewRect: getInnerRect(size, insets),
      hasOpenFronts: Math.max(openAmount, ...Object.values(motionAmounts)) > 0,
    });
  }

  /** Calls `listener` after each change of the camera or the picture. Returns the unsubscriber. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private getFreeRect(): ScreenRect {
    const { size, insets, dimensions } = this.inputs;
    return getInnerRect(size, insets, MARGINS, dimensions ? DIMENSION_INSETS : {});
  }

  private isAnimating(): boolean {
    return this.pose.isRunning || this.rig.isMoving;
  }

  private updateScene(): boolean {
    const { design, viewState, autoFit } = this.inputs;
    const hasChanged = this.scene.applyChanges(design, viewState, this.pose.value);
    if (hasChanged && autoFit) this.rig.setPoints(this.scene.getFramedPoints());
    return hasChanged;
  }

  private advanceTime(elapsedMs: number): void {
    if (this.pose.isRunning) {
      this.pose.advanceTime(elapsedMs);
      this.updateScene();
    }
    this.rig.advanceTime(elapsedMs);
  }

  private requestRedraw(frameCount = 1): void {
    const { size, isActive, reducedMotion } = this.inputs;
    const canDraw = this.surface !== null && isActive && size.width > 0 && size.height > 0;
    if (reducedMotion || !canDraw) this.advanceTime(Infinity);
    if (canDraw) {
      this.scheduler.requestFrames(frameCount);
    } else {
      this.scheduler.cancelFrames();
      this.notifyListeners();
    }
  }

  private drawFrame(elapsedMs: number): void {
    this.advanceTime(elapsedMs);
    if (this.surface) this.scene.drawFrame(this.surface, this.rig.projection, this.inputs.size);
    this.notifyListeners();
    if (this.isAnimating()) this.requestRedraw();
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
