import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';

/** Shown when launch fails or a screen throws. */
export function ErrorScreen({ retry }: { retry: () => void }): ReactElement {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <Column backgroundColor="$background" flex={1}>
      <EmptyState
        title="Something went wrong"
        hint="Your saved progress is still on this phone. If the phone is out of space, free some up first."
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </Column>
  );
}
