import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';

export function PassageRow(): ReactElement {
  return (
    <Column paddingBottom="$sm">
      <ListRow
        title="Paste a passage"
        subtitle="Find the exam words in your reading"
        icon="document-text-outline"
        onPress={() => router.push('/passage')}
      />
    </Column>
  );
}
