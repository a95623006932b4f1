import { useThemeName as useTamaguiThemeName } from '@tamagui/core';

import { THEME_COLORS, type ThemeColors, type ThemeName } from '@/constants/theme';

export function useThemeName(): ThemeName {
  return useTamaguiThemeName() === 'dark' ? 'dark' : 'light';
}

/** Returns the theme's colour values, for components that do not accept Tamagui tokens. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeName()];
}
