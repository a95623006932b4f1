import type { ReactElement } from 'react';

import { BackButton } from '@/components/ui/back-button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import type { Word } from '@/shared/catalog/word-schema';

export function LockedWordScreen({ word }: { word: Word }): ReactElement {
  return (
    <Screen>
      <Header title="Bonus word" left={<BackButton />} />
      <EmptyState title={word.headword} hint="This rare word is still locked." />
    </Screen>
  );
}
