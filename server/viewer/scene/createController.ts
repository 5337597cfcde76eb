import { SceneController } from '../../../core/scene';

export function createController(): SceneController {
  const controller = new SceneController({
    requestFrame: (callback) => requestAnimationFrame(callback),
    cancelFrame: (frameId) => cancelAnimationFrame(frameId),
  });
  controller.setInputs({ reducedMotion: matchMedia('(prefers-reduced-motion: reduce)').matches });
  return controller;
}
