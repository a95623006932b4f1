import type { ReactElement, ReactNode } from 'react';

import { RuntimeContext } from '@/contexts/runtime-context';
import { useLaunch } from '@/hooks/use-launch';
import { useSetting } from '@/hooks/use-setting';
import type { Services } from '@/services/services';

import { ErrorScreen } from './error-screen';
import { ThemeProvider } from './theme-provider';

interface AppProviderProps {
  services: Services;
  children: ReactNode;
}

/** Renders nothing until the stored theme and data have loaded. The splash screen covers that time. */
export function AppProvider({ services, children }: AppProviderProps): ReactElement | null {
  const launch = useLaunch(services);

  switch (launch.status) {
    case 'loading':
      return null;
    case 'failed':
      return (
        <ThemeProvider preference="system">
          <ErrorScreen retry={launch.retryLaunch} />
        </ThemeProvider>
      );
    case 'ready':
      return (
        <RuntimeContext value={launch.runtime}>
          <StoredThemeProvider>{children}</StoredThemeProvider>
        </RuntimeContext>
      );
  }
}

function StoredThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const [preference] = useSetting('theme');
  return <ThemeProvider preference={preference}>{children}</ThemeProvider>;
}
