import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSendFeedback } from '@/hooks/settings/use-send-feedback';
import { useAccount } from '@/hooks/use-runtime';
import { formatReport } from '@/shared/api/feedback-protocol';

export interface Report {
  subject: 'answer' | 'question' | 'word';
  /** The content to send. */
  text: string;
}

export function ReportSheet({
  subject,
  text,
  onClose,
}: Report & { onClose: () => void }): ReactElement {
  const account = useAccount();
  const { sendFeedback, isSending } = useSendFeedback('report', onClose);
  const message = formatReport(subject, text);

  return (
    <Sheet title={`Report this ${subject}`} onClose={onClose}>
      <Text>
        Is it wrong or offensive? A report sends us the text below and the app version
        {account ? ', linked to your account' : ''}.
      </Text>
      <Button label="Send report" isLoading={isSending} onPress={() => sendFeedback(message)} />
      <Card backgroundColor="$tint" padding="$md">
        <Text variant="caption">{message}</Text>
      </Card>
    </Sheet>
  );
}
