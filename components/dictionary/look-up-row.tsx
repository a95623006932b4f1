import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { useOpenLookUp } from '@/hooks/dictionary/use-open-look-up';

/** Reaches the dictionary from a search such as "tar", which matches only longer words. */
export function LookUpRow({ term }: { term: string }): ReactElement {
  const openLookUp = useOpenLookUp();
  return (
    <ListRow title={`Look up “${term}”`} icon="book-outline" onPress={() => openLookUp(term)} />
  );
}
