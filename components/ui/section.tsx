import type { ReactElement, ReactNode } from 'react';

import { Column } from './layout';
import { Text } from './text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="$sm" marginTop="$xxs">
      <Text variant="overline" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}
