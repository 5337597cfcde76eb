import { WebGLRenderer } from 'three';

import { createSceneSurface, type SceneController } from '../../../core/scene';
import { listenToKeyboard } from './keyboardInput';
import { listenToPointers } from './pointerInput';

const MAX_PIXEL_RATIO = 3;

interface CanvasCallbacks {
  onTapFront: (motionKey: string) => void;
  /** Called when the browser refuses the context, or cannot draw a frame. */
  onFailure: () => void;
}

/** Known before the first render, so that the page never removes a control that has the focus. */
export function isWebGlAvailable(): boolean {
  return document.createElement('canvas').getContext('webgl2') !== null;
}

/** Makes `canvas` the controller's surface and input. Returns the function that undoes it. */
export function attachCanvas(
  canvas: HTMLCanvasElement,
  controller: SceneController,
  { onTapFront, onFailure }: CanvasCallbacks,
): () => void {
  const context = canvas.getContext('webgl2', { alpha: true, antialias: true });
  if (!context) {
    onFailure();
    return () => undefined;
  }

  const renderer = new WebGLRenderer({ canvas, context });
  renderer.setPixelRatio(Math.min(devicePixelRatio, MAX_PIXEL_RATIO));
  controller.setSurface(createSceneSurface(renderer, { onError: onFailure }));

  // The listeners go away with the canvas.
  canvas.addEventListener('webglcontextrestored', () => controller.fitView());
  listenToKeyboard(canvas, controller);
  listenToPointers(canvas, controller, (point) => {
    const motionKey = controller.pickAt(point)?.motionKey;
    if (motionKey) onTapFront(motionKey);
  });
  return () => controller.setSurface(null);
}
