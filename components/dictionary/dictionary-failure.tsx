import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

export function DictionaryFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Notice icon="warning" message="The dictionary couldn't be opened.">
      <Button label="Try again" tone="neutral" onPress={onRetry} />
    </Notice>
  );
}
