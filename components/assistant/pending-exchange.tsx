import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { describeAiFailure } from '@/hooks/failure-messages';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PendingQuestion } from '@/stores/assistant/conversation-state';

import { Exchange } from './exchange';
import { MarkdownText } from './markdown-text';

interface PendingExchangeProps {
  question: PendingQuestion;
  onRetry: () => void;
  onDiscard: () => void;
}

export function PendingExchange({
  question,
  onRetry,
  onDiscard,
}: PendingExchangeProps): ReactElement {
  const { prompt, context, partialAnswer, attempt } = question;
  const isOnline = useIsOnline();
  const hasText = partialAnswer !== '';
  return (
    <Exchange prompt={prompt} provider={context.provider}>
      {hasText && <MarkdownText markdown={partialAnswer} />}
      {attempt.status === 'failed' ? (
        <Notice
          icon="warning"
          message={hasText ? 'This answer was cut off.' : describeAiFailure(attempt.error)}
        >
          <Row flexWrap="wrap">
            <Button label="Retry" size="small" isDisabled={!isOnline} onPress={onRetry} />
            <Button label="Discard" size="small" tone="neutral" onPress={onDiscard} />
          </Row>
        </Notice>
      ) : (
        <Row>
          <Spinner label="Writing the answer" />
        </Row>
      )}
    </Exchange>
  );
}
