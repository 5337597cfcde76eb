import { createContext, useContext, useSyncExternalStore } from 'react';

import type { Projection } from '@core/drawing';
import type { SceneController } from '@core/scene';

export const SceneControllerContext = createContext<SceneController | null>(null);

/** The camera of the enclosing `SceneViewport`. The caller renders again whenever it moves. */
export function useSceneProjection(): Projection {
  const controller = useContext(SceneControllerContext);
  if (!controller) throw new Error('useSceneProjection requires a SceneViewport ancestor');
  return useSyncExternalStore(controller.subscribe, () => controller.getProjection());
}
