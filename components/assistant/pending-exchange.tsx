import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { MarkdownText } from '@/components/ui/markdown-text';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { describeAiFailure } from '@/hooks/failure-messages';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PendingQuestion } from '@/stores/account/conversation-store';

import { Exchange } from './exchange';

interface PendingExchangeProps {
  question: PendingQuestion;
  onRetry: () => void;
}

export function PendingExchange({ question, onRetry }: PendingExchangeProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Exchange prompt={question.prompt} provider={question.provider}>
      {question.error ? (
        <Notice icon="warning" message={describeAiFailure(question.error)}>
          <Button label="Retry" size="small" isDisabled={!isOnline} onPress={onRetry} />
        </Notice>
      ) : (
        <>
          <MarkdownText markdown={question.partialAnswer} />
          <Row>
            <Spinner label="Writing the answer" />
          </Row>
        </>
      )}
    </Exchange>
  );
}
