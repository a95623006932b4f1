import type { ReactElement } from 'react';

import { ReportButton } from '@/components/feedback/report-button';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useCopyText } from '@/hooks/use-copy-text';
import { useRuntime } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';
import type { AiQuery } from '@/shared/assistant/ai-query';
import { ASSISTANT_NAMES } from '@/shared/assistant/providers';
import { toPlainText } from '@/shared/text/markdown';
import type { Account } from '@/stores/account/account';

import { Exchange } from './exchange';
import { MarkdownText } from './markdown-text';
import { ReciteControls } from './recite-controls';

interface AnsweredExchangeProps {
  account: Account;
  query: AiQuery;
}

export function AnsweredExchange({ account, query }: AnsweredExchangeProps): ReactElement {
  const { prompt, provider, response } = query;
  const plainAnswer = toPlainText(response);
  const { overlay } = useRuntime();
  const copyText = useCopyText();
  const [hasAiConsent] = useSetting('hasAiConsent');
  return (
    <Exchange
      prompt={prompt}
      provider={provider}
      action={
        <Row gap={0}>
          <ReportButton
            subject="answer"
            text={`${ASSISTANT_NAMES[provider]}: ${plainAnswer}\n\nQuestion: ${prompt}`}
          />
          <IconButton
            label="Copy answer"
            icon="copy-outline"
            onPress={() => copyText(plainAnswer)}
          />
        </Row>
      }
    >
      <MarkdownText markdown={response} canLookUp />
      {query.isTruncated && (
        <Text variant="caption" color="$dangerText">
          This answer was cut off. Ask a follow-up for the rest.
        </Text>
      )}
      {/* Recite sends the answer to the speech service. */}
      {hasAiConsent ? (
        <ReciteControls account={account} query={query} />
      ) : (
        <Row>
          <Button
            label="Turn on Recite"
            size="small"
            tone="neutral"
            onPress={() => overlay.openGlobalSheet({ type: 'ai_consent' })}
          />
        </Row>
      )}
    </Exchange>
  );
}
