import type { ReactElement, ReactNode } from 'react';

import { Card, Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { ASSISTANT_NAMES, type Provider } from '@/shared/assistant/providers';

interface ExchangeProps {
  prompt: string;
  provider: Provider;
  /** The content of the answer card. */
  children: ReactNode;
}

/** A question bubble and the card of its answer. */
export function Exchange({ prompt, provider, children }: ExchangeProps): ReactElement {
  return (
    <Column gap="$md">
      <Card alignSelf="flex-end" backgroundColor="$primary" maxWidth="85%" paddingVertical="$md">
        <Text variant="label" color="$textOnFill">
          {prompt}
        </Text>
      </Card>
      <Card>
        <Text variant="overline">{ASSISTANT_NAMES[provider]}</Text>
        {children}
      </Card>
    </Column>
  );
}
