import type { SceneController } from '@core/scene';

/** One press of a button that turns or zooms the view. */
export const ORBIT_STEP_DEG = 30;
export const ZOOM_STEP = 1.4;

interface CameraAction {
  name: string;
  label: string;
  applyAction: (controller: SceneController) => void;
}

/** What a screen reader offers in place of the gestures. */
export const CAMERA_ACTIONS: readonly CameraAction[] = [
  {
    name: 'turnLeft',
    label: 'Turn left',
    applyAction: (controller) => controller.orbitBy(ORBIT_STEP_DEG, 0),
  },
  {
    name: 'turnRight',
    label: 'Turn right',
    applyAction: (controller) => controller.orbitBy(-ORBIT_STEP_DEG, 0),
  },
  { name: 'zoomIn', label: 'Zoom in', applyAction: (controller) => controller.zoomBy(ZOOM_STEP) },
  {
    name: 'zoomOut',
    label: 'Zoom out',
    applyAction: (controller) => controller.zoomBy(1 / ZOOM_STEP),
  },
  { name: 'fit', label: 'Fit to screen', applyAction: (controller) => controller.fitView() },
];
