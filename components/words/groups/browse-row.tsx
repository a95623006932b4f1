import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';

export function BrowseRow(): ReactElement {
  return (
    <Column paddingBottom="$md">
      <ListRow
        title="Browse"
        subtitle="Lists, topics and roots"
        icon="grid-outline"
        onPress={() => router.push('/browse')}
      />
    </Column>
  );
}
