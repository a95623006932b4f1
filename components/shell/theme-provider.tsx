import { TamaguiProvider } from '@tamagui/core';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { tamaguiConfig } from '@/constants/tamagui-config';
import { THEME_COLORS } from '@/constants/theme';
import type { ThemePreference } from '@/shared/settings/settings';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = preference === 'system' ? systemThemeName : preference;

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(THEME_COLORS[themeName].background);
  }, [themeName]);

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      {children}
    </TamaguiProvider>
  );
}
