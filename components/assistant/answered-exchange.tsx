import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { MarkdownText } from '@/components/ui/markdown-text';
import { Text } from '@/components/ui/text';
import { useCopyText } from '@/hooks/use-copy-text';
import type { AiQuery } from '@/shared/assistant/ai-query';
import type { Account } from '@/stores/account/account';

import { Exchange } from './exchange';
import { ReciteControls } from './recite-controls';

interface AnsweredExchangeProps {
  account: Account;
  query: AiQuery;
}

export function AnsweredExchange({ account, query }: AnsweredExchangeProps): ReactElement {
  const copyText = useCopyText();
  return (
    <Exchange
      prompt={query.prompt}
      provider={query.provider}
      action={
        <IconButton
          label="Copy answer"
          icon="copy-outline"
          onPress={() => copyText(query.response)}
        />
      }
    >
      <MarkdownText markdown={query.response} />
      {query.isTruncated && (
        <Text variant="caption" color="$dangerText">
          This answer was cut off. Ask a follow-up for the rest.
        </Text>
      )}
      <ReciteControls account={account} query={query} />
    </Exchange>
  );
}
