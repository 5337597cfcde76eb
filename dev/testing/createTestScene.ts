import { WebGLRenderer } from 'three';

import { createFakeGlContext } from './fakeGlContext';
import { createSceneSurface, SceneController, type SceneInputs } from '../../core/scene';

const FRAME_MS = 16;

/** A phone-sized controller on three's real renderer, a fake GL context and a manual frame clock. */
export function createTestScene(inputs: Partial<SceneInputs>) {
  let pendingCallback: ((timeMs: number) => void) | null = null;
  let timeMs = 0;
  const controller = new SceneController({
    requestFrame(callback) {
      pendingCallback = callback;
      return 1;
    },
    cancelFrame: () => (pendingCallback = null),
  });

  /** Returns false when no frame was requested. */
  function runFrame(): boolean {
    const callback = pendingCallback;
    pendingCallback = null;
    timeMs += FRAME_MS;
    callback?.(timeMs);
    return callback !== null;
  }

  /** Returns the number of frames that ran. */
  function runUntilIdle(): number {
    let frameCount = 0;
    while (runFrame()) frameCount++;
    return frameCount;
  }

  const { gl, stats } = createFakeGlContext();
  const renderer = new WebGLRenderer({ context: gl, canvas: gl.canvas });
  const onError = (error: unknown) => {
    throw error;
  };
  controller.setSurface(createSceneSurface(renderer, { onError }));
  controller.setInputs({ size: { width: 390, height: 844 }, ...inputs });
  return { controller, renderer, stats, runFrame, runUntilIdle };
}
