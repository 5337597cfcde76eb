import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ScreenPoint } from '@core/drawing';

import {
  convertToSheetPoint,
  FITTED_CAMERA,
  panCamera,
  zoomCamera,
  type CameraBounds,
  type SheetCamera,
} from './sheetCamera';

const MAX_TAP_DISTANCE = 8;

/**
 * Pinch and drag move `cameraStyle` on the UI thread. `camera` follows when the gesture ends.
 * `onTap` receives a point of the drawing at zoom 1.
 */
export function useSheetCamera(bounds: CameraBounds, onTap: (point: ScreenPoint) => void) {
  const liveCamera = useSharedValue(FITTED_CAMERA);
  const [camera, setCamera] = useState(FITTED_CAMERA);

  const pinch = Gesture.Pinch()
    .withTestId('sheet-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      liveCamera.set(zoomCamera(liveCamera.get(), scaleChange, { x: focalX, y: focalY }, bounds));
    })
    .onEnd(() => scheduleOnRN(setCamera, liveCamera.get()));
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY }, bounds));
    })
    .onEnd(() => scheduleOnRN(setCamera, liveCamera.get()));
  const tap = Gesture.Tap()
    .withTestId('sheet-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd((point, succeeded) => {
      if (succeeded) onTap(convertToSheetPoint(point, camera, bounds));
    });

  const cameraStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = liveCamera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return {
    camera,
    cameraStyle,
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, drag), tap),
    moveCamera(nextCamera: SheetCamera): void {
      liveCamera.set(nextCamera);
      setCamera(nextCamera);
    },
  };
}
