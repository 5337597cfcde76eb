import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion, spacing } from '@core/theme';

/** Fades and slides its children in on mount. Reanimated skips this under reduced motion. */
export function Entrance({ style, ...viewProps }: ViewProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: motion.entranceMs, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.xl }],
  }));
  return <Animated.View {...viewProps} style={[style, entranceStyle]} />;
}
