import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProvider } from '@/components/shell/app-provider';
import type { Services } from '@/services/services';

// RootLayout hides the splash screen once it has rendered in the stored theme.
void SplashScreen.preventAutoHideAsync();

// The literal path makes the routes independent of the entry point's project root.
const routeContext = require.context('./app', true, /\.tsx$/);

export function RootApp({ services }: { services: Services }): ReactElement {
  return (
    <AppProvider services={services}>
      <ExpoRoot context={routeContext} />
    </AppProvider>
  );
}
