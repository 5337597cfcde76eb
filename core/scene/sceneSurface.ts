import { Vector2, type Camera, type Scene, type WebGLRenderer } from 'three';

import type { ScreenSize } from '../drawing';

/** Where frames are drawn. */
export interface SceneSurface {
  getPixelRatio(): number;
  /** `size` is in points. */
  drawScene(scene: Scene, camera: Camera, size: ScreenSize): void;
  dispose(): void;
}

export interface SurfaceCallbacks {
  /** Called after each frame, for a host that presents frames itself. */
  onFrameEnd?(): void;
  /** Called when a frame cannot be drawn, as when the GPU refuses a shader. */
  onError(error: unknown): void;
}

/** Takes ownership of `renderer`, whose pixel ratio the host sets. The background is transparent. */
export function createSceneSurface(
  renderer: WebGLRenderer,
  callbacks: SurfaceCallbacks,
): SceneSurface {
  const currentSize = new Vector2();
  renderer.setClearAlpha(0);
  // Objects are drawn in the order of the scene graph, which starts with the room.
  renderer.sortObjects = false;
  renderer.debug.onShaderError = (gl, program) => {
    throw new Error(`Shader program failed to link: ${gl.getProgramInfoLog(program)}`);
  };

  return {
    getPixelRatio: () => renderer.getPixelRatio(),
    drawScene(scene, camera, { width, height }) {
      try {
        renderer.getSize(currentSize);
        if (currentSize.x !== width || currentSize.y !== height) {
          renderer.setSize(width, height, false);
        }
        renderer.render(scene, camera);
        callbacks.onFrameEnd?.();
      } catch (error) {
        callbacks.onError(error);
      }
    },
    dispose: () => renderer.dispose(),
  };
}
