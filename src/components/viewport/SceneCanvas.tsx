import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import Renderer from 'expo-three/build/Renderer';
import { memo, useEffect, useState } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';

import { createSceneSurface, type SceneController } from '@core/scene';

interface SceneCanvasProps {
  controller: SceneController;
  /** Must keep its identity: a new one rebuilds the renderer. */
  onError: (error: unknown) => void;
}

/** The GL view of a controller. Android replaces the context with its surface, at any time. */
export const SceneCanvas = memo(function SceneCanvas({ controller, onError }: SceneCanvasProps) {
  // Wrapped, because a restored context can be the same object as the lost one.
  const [context, setContext] = useState<{ gl: ExpoWebGLRenderingContext } | null>(null);

  useEffect(() => {
    if (!context) return;
    const { gl } = context;
    try {
      const renderer = new Renderer({ gl, pixelRatio: PixelRatio.get() });
      const onFrameEnd = () => gl.endFrameEXP();
      controller.setSurface(createSceneSurface(renderer, { onFrameEnd, onError }));
    } catch (error) {
      onError(error);
    }
    return () => controller.setSurface(null);
  }, [context, controller, onError]);

  return (
    <GLView
      testID="scene-canvas"
      style={StyleSheet.absoluteFill}
      onContextCreate={(gl) => setContext({ gl })}
    />
  );
});
