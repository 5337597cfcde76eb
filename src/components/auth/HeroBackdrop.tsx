import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';

import { colors } from '@core/theme';

/** Radii in viewBox units, unevenly spaced as a tree's growth rings are. */
const RING_RADII = [14, 30, 50, 66, 92, 112, 144, 166, 204, 232, 276, 306, 356, 398, 456, 520];

/** The pale blue gradient, with end grain drawn on it. */
export function HeroBackdrop() {
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0.6 }}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox="0 0 400 600" preserveAspectRatio="xMaxYMin slice">
        {RING_RADII.map((radius) => (
          <Ellipse
            key={radius}
            cx={376 - radius * 0.08}
            cy={56}
            rx={radius}
            ry={radius * 0.92}
            fill="none"
            stroke={colors.card}
            strokeOpacity={0.32}
          />
        ))}
      </Svg>
    </LinearGradient>
  );
}
