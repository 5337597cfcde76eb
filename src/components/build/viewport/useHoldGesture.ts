import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { HOLD_DURATION_MS, type ToolEvent } from '@core/sceneEditor';

/** Turns a press-and-hold into tool events. A second finger or an interruption cancels it. */
export function useHoldGesture(sendEvent: (event: ToolEvent) => void, isEnabled: boolean) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => sendEvent({ type: 'cancel' }));
    return () => subscription.remove();
  }, [sendEvent]);

  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId('scene-hold')
        .enabled(isEnabled)
        .runOnJS(true)
        .maxPointers(1)
        .activateAfterLongPress(HOLD_DURATION_MS)
        .onTouchesDown(({ numberOfTouches }) => {
          if (numberOfTouches > 1) sendEvent({ type: 'cancel' });
        })
        .onBegin(({ x, y }) => sendEvent({ type: 'press', point: { x, y } }))
        .onStart(({ x, y }) => sendEvent({ type: 'holdStart', point: { x, y } }))
        .onUpdate(({ x, y }) => sendEvent({ type: 'holdMove', point: { x, y } }))
        .onFinalize((_event, isSuccessful) =>
          sendEvent({ type: isSuccessful ? 'holdEnd' : 'cancel' }),
        ),
    [isEnabled, sendEvent],
  );
}
