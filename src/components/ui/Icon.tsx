import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { colors, sizes, type ColorName } from '@core/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around an icon carries its label. */
export const Icon = memo(function Icon({ name, size = sizes.icon, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
