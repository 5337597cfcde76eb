import { useEffect } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import type { ScreenPoint } from '@core/drawing';
import { FINGER_RADIUS, HOLD_DURATION_MS } from '@core/sceneEditor';
import { colors, spacing } from '@core/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RADIUS = FINGER_RADIUS + spacing.lg;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** A tap ends before this much of the hold has passed, and so shows no ring. */
const MIN_VISIBLE_PROGRESS = 0.25;

/** Fills around the finger while a press becomes a hold. */
export function HoldRing({ x, y }: ScreenPoint) {
  const progress = useSharedValue(0);
  useEffect(() => {
    // The ring tells the time that is left, so it also runs under reduced motion.
    const timing = {
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(withTiming(1, timing));
  }, [progress]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
    strokeOpacity: progress.get() < MIN_VISIBLE_PROGRESS ? 0 : 1,
  }));

  return (
    <AnimatedCircle
      testID="hold-ring"
      cx={x}
      cy={y}
      r={RADIUS}
      transform={`rotate(-90 ${x} ${y})`}
      fill="none"
      stroke={colors.accent}
      strokeWidth={spacing.xs}
      strokeLinecap="round"
      strokeDasharray={CIRCUMFERENCE}
      animatedProps={animatedProps}
    />
  );
}
