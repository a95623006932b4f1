import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control that contains it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const colors = useThemeColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
