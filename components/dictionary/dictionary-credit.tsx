import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';

export function DictionaryCredit(): ReactElement {
  return (
    <Text variant="caption" textAlign="center">
      WordNet 3.1 © Princeton University
    </Text>
  );
}
