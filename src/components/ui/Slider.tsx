import clamp from 'lodash/clamp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { colors, radii, shadows, sizes } from '@core/theme';

import { DISABLED_OPACITY } from './Touchable';

const THUMB_SIZE = 28;
const DRAG_THRESHOLD = 4;
const SCROLL_THRESHOLD = 12;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  value: number;
  /** `value` as a screen reader says it. */
  valueText: string;
  min: number;
  max: number;
  /** Values are multiples of `step`, or `min` or `max`. */
  step: number;
  /** Called on each change during a drag. */
  onPreview: (value: number) => void;
  /** Called once, when a drag or tap ends. */
  onCommit: (value: number) => void;
  disabled?: boolean;
}

export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onPreview,
  onCommit,
  disabled = false,
}: SliderProps) {
  const [width, setWidth] = useState(0);
  const travel = Math.max(width - THUMB_SIZE, 1);
  const thumbOffset = max > min ? clamp((value - min) / (max - min), 0, 1) * travel : 0;

  const snapToStep = (rawValue: number) => clamp(Math.round(rawValue / step) * step, min, max);
  const getValueAt = (x: number) => snapToStep(min + ((x - THUMB_SIZE / 2) / travel) * (max - min));

  const drag = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .enabled(!disabled)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onUpdate(({ x }) => {
      if (getValueAt(x) !== value) onPreview(getValueAt(x));
    })
    .onEnd(({ x }) => onCommit(getValueAt(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!disabled)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x }, succeeded) => {
      // A tap on the thumb would otherwise replace a typed value with the nearest step.
      const isOnThumb = x >= thumbOffset && x <= thumbOffset + THUMB_SIZE;
      if (succeeded && !isOnThumb) onCommit(getValueAt(x));
    });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-disabled={disabled}
        aria-valuemin={Math.round(min)}
        aria-valuemax={Math.round(max)}
        aria-valuenow={Math.round(value)}
        aria-valuetext={valueText}
        accessibilityActions={disabled ? [] : ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onCommit(snapToStep(value + (nativeEvent.actionName === 'increment' ? step : -step)))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.slider, disabled && styles.disabled]}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: thumbOffset + THUMB_SIZE / 2 }]} />
        </View>
        <View style={[styles.thumb, { transform: [{ translateX: thumbOffset }] }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  track: { height: sizes.track, borderRadius: radii.round, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 1,
    borderColor: colors.grabber,
    borderRadius: radii.round,
    backgroundColor: colors.card,
    boxShadow: shadows.control,
  },
});
