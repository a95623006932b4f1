import type { ReactElement, ReactNode } from 'react';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

interface CardSectionProps {
  title: string;
  children: ReactNode;
}

/** A `Section` with the tighter spacing that a card needs. */
export function CardSection({ title, children }: CardSectionProps): ReactElement {
  return (
    <Column gap="$xxs">
      <Text variant="overline" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}
