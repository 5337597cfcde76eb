import type { SceneController } from '../../../core/scene';

type CameraAction = (controller: SceneController) => void;

const TURN_STEP_DEG = 30;
const TILT_STEP_DEG = 10;
const ZOOM_STEP = 1.25;

/** Keyed by `KeyboardEvent.key`. */
export const CAMERA_KEY_ACTIONS = {
  ArrowLeft: (controller) => controller.orbitBy(TURN_STEP_DEG, 0),
  ArrowRight: (controller) => controller.orbitBy(-TURN_STEP_DEG, 0),
  ArrowUp: (controller) => controller.orbitBy(0, -TILT_STEP_DEG),
  ArrowDown: (controller) => controller.orbitBy(0, TILT_STEP_DEG),
  '+': (controller) => controller.zoomBy(ZOOM_STEP),
  '=': (controller) => controller.zoomBy(ZOOM_STEP),
  '-': (controller) => controller.zoomBy(1 / ZOOM_STEP),
  Home: (controller) => controller.setView('threeQuarter'),
} satisfies Record<string, CameraAction>;

const actionsByKey = new Map<string, CameraAction>(Object.entries(CAMERA_KEY_ACTIONS));

export function listenToKeyboard(canvas: HTMLCanvasElement, controller: SceneController): void {
  // Set here, so that a canvas without WebGL never takes the focus before it is removed.
  canvas.tabIndex = 0;
  canvas.addEventListener('keydown', (event) => {
    const applyAction = actionsByKey.get(event.key);
    // With a modifier, these keys zoom the page or navigate.
    if (!applyAction || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    applyAction(controller);
  });
}
