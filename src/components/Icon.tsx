// The package's root module would bundle the font of every icon set.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { resolveColor, useTheme } from '../theme/theme';
import type { ForegroundColor } from '../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Icons are decorative: the control or text beside one carries its meaning. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={resolveColor(useTheme(), color)} />;
});
