import { useMemo } from 'react';
import { Gesture, type ComposedGesture, type GestureType } from 'react-native-gesture-handler';

import type { ScreenPoint } from '@core/drawing';
import type { SceneController, ScenePick } from '@core/scene';

export interface GestureOptions {
  /** What a one-finger drag does. The default is `orbit`. */
  dragAction?: 'orbit' | 'pan';
  /** Races the camera's gestures and the tap: whichever activates first cancels the others. */
  gesture?: GestureType | ComposedGesture;
  /** `pick` is null when the tap hit no furniture. */
  onTap?: (pick: ScenePick | null, point: ScreenPoint) => void;
}

/** A finger that moves further than this many points drags and does not tap. */
const DRAG_THRESHOLD = 10;
const DOUBLE_TAP_DELAY_MS = 200;

function createMoveGestures(controller: SceneController, dragAction: 'orbit' | 'pan') {
  const drag = Gesture.Pan()
    .withTestId('scene-drag')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) return;
      if (dragAction === 'pan') controller.panBy(changeX, changeY);
      else controller.orbitByDrag(changeX, changeY);
    });
  const twoFingerPan = Gesture.Pan()
    .withTestId('scene-pan')
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onChange(({ changeX, changeY }) => controller.panBy(changeX, changeY));
  const pinch = Gesture.Pinch()
    .withTestId('scene-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      controller.zoomBy(scaleChange, { x: focalX, y: focalY }),
    );
  return [drag, twoFingerPan, pinch];
}

function createTapGestures(controller: SceneController, onTap: GestureOptions['onTap']) {
  const doubleTap = Gesture.Tap()
    .withTestId('scene-double-tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(3 * DRAG_THRESHOLD)
    .onStart(() => controller.fitView());
  const tap = Gesture.Tap()
    .withTestId('scene-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x, y }, isSuccessful) => {
      if (isSuccessful) onTap?.(controller.pickAt({ x, y }), { x, y });
    });
  return [doubleTap, tap];
}

/** Callbacks run on the JS thread, where three draws. */
export function useCameraGesture(
  controller: SceneController,
  { dragAction = 'orbit', gesture, onTap }: GestureOptions,
): ComposedGesture {
  return useMemo(() => {
    const moves = Gesture.Simultaneous(...createMoveGestures(controller, dragAction));
    const taps = createTapGestures(controller, onTap);
    // Beside `gesture`, a tap must not wait for a double tap: it would activate during the next
    // touch and cancel a hold that has begun.
    return gesture
      ? Gesture.Race(gesture, moves, Gesture.Simultaneous(...taps))
      : Gesture.Race(moves, Gesture.Exclusive(...taps));
  }, [controller, dragAction, gesture, onTap]);
}
