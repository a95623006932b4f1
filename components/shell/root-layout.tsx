import { PortalProvider } from '@gorhom/portal';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { Column } from '@/components/ui/layout';
import { useRuntime } from '@/hooks/use-runtime';
import { useThemeName } from '@/hooks/use-theme-colors';

import { BackgroundTasks } from './background-tasks';
import { GlobalSheets } from './global-sheets';
import { MessageOverlay } from './message-overlay';
import { SheetHost } from './sheet-host';
import { StackLayout } from './stack-layout';

export function RootLayout(): ReactElement {
  const { overlay } = useRuntime();
  const isSheetOpen = useStore(overlay, (state) => state.openSheetCount > 0);
  const themeName = useThemeName();

  useEffect(() => SplashScreen.hide(), []);

  return (
    <GestureHandlerRootView>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <KeyboardProvider>
        <PortalProvider shouldAddRootHost={false}>
          <Column aria-hidden={isSheetOpen} collapsable={false} flex={1}>
            <StackLayout />
          </Column>
          <GlobalSheets />
          <SheetHost />
        </PortalProvider>
      </KeyboardProvider>
      <MessageOverlay />
      <BackgroundTasks />
    </GestureHandlerRootView>
  );
}
