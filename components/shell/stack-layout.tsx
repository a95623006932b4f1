import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { THEME_COLORS } from '@/constants/theme';
import { useThemeName } from '@/hooks/use-theme-colors';

import { renderInSessionBoundary } from './session-boundary';

/** React Navigation paints `background` behind a screen during a transition. */
const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: THEME_COLORS.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: THEME_COLORS.dark.background } },
};

export function StackLayout(): ReactElement {
  const themeName = useThemeName();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <ThemeProvider value={NAVIGATION_THEMES[themeName]}>
      <Stack
        screenLayout={renderInSessionBoundary}
        screenOptions={{ headerShown: false, animation }}
      />
    </ThemeProvider>
  );
}
