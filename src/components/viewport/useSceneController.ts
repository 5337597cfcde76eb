import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SceneController, type FrameClock, type SceneInputs } from '@core/scene';

const frameClock: FrameClock = {
  requestFrame: (callback) => requestAnimationFrame(callback),
  cancelFrame: (requestId) => cancelAnimationFrame(requestId),
};

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppVisible(): boolean {
  return AppState.currentState !== 'background';
}

/** A controller that follows `inputs`, and draws only while its screen is in view. */
export function useSceneController(inputs: Partial<SceneInputs>): SceneController {
  const [controller] = useState(() => new SceneController(frameClock));
  const isFocused = useIsFocused();
  const isVisible = useSyncExternalStore(subscribeToAppState, isAppVisible);
  const reducedMotion = useReducedMotion();

  // The controller compares inputs itself, so a render that changes none draws no frame.
  useLayoutEffect(() => {
    controller.setInputs({ ...inputs, reducedMotion, isActive: isFocused && isVisible });
  });
  return controller;
}
