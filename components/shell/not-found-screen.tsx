import type { ReactElement } from 'react';

import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { navigateHome } from '@/hooks/navigation';

export function NotFoundScreen({ subject = 'page' }: { subject?: string }): ReactElement {
  return (
    <Screen>
      <Header title="Not found" left={<BackButton />} />
      <EmptyState
        title={`We couldn't find that ${subject}`}
        hint="The link may be mistyped, or made for a newer version of Wordlark."
      >
        <Button label="Go to Home" onPress={navigateHome} />
      </EmptyState>
    </Screen>
  );
}
