import type { ReactElement, ReactNode } from 'react';

import { Card, Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { ASSISTANT_NAMES, type Provider } from '@/shared/assistant/providers';

interface ExchangeProps {
  prompt: string;
  provider: Provider;
  /** A control beside the assistant's name. */
  action?: ReactNode;
  /** The content of the answer card. */
  children: ReactNode;
}

/** A question bubble and the card of its answer. */
export function Exchange({ prompt, provider, action, children }: ExchangeProps): ReactElement {
  return (
    <Column gap="$md">
      <Card alignSelf="flex-end" backgroundColor="$primary" maxWidth="85%" paddingVertical="$md">
        <Text variant="label" color="$textOnFill">
          {prompt}
        </Text>
      </Card>
      <Card paddingTop="$xxs">
        <Row justifyContent="space-between" marginBottom={-SPACING.sm} minHeight="$touchTarget">
          <Text variant="overline">{ASSISTANT_NAMES[provider]}</Text>
          {action}
        </Row>
        {children}
      </Card>
    </Column>
  );
}
