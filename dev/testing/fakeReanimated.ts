import { useState } from 'react';
import { View } from 'react-native';

function createSharedValue(value) {
  return { get: () => value, set: (newValue) => void (value = newValue) };
}

/**
 * The part of Reanimated that the app and Gesture Handler call. Each animation ends at once.
 * Reanimated's own mock loads the whole library, and lacks `useReducedMotion`.
 */
export const fakeReanimated = {
  __esModule: true,
  default: { View, createAnimatedComponent: (component) => component },
  Easing: { out: (easing) => easing },
  ReduceMotion: {},
  interpolate: (value, [inputStart, inputEnd], [outputStart, outputEnd]) =>
    outputStart + ((value - inputStart) / (inputEnd - inputStart)) * (outputEnd - outputStart),
  useAnimatedProps: (getProps) => getProps(),
  useAnimatedStyle: (getStyle) => getStyle(),
  useEvent: (handler) => handler,
  useReducedMotion: () => false,
  useSharedValue: (initialValue) => useState(() => createSharedValue(initialValue))[0],
  withRepeat: (animation) => animation,
  withTiming: (endValue) => endValue,
};
