import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SignedInScreen } from '@/components/account/signed-in-screen';
import { Button } from '@/components/ui/button';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { Footer } from '@/components/ui/footer';
import { ListRow } from '@/components/ui/list-row';
import { RowList } from '@/components/ui/row-list';
import { useClearHistory } from '@/hooks/assistant/use-clear-history';
import { useStoreWhileFocused } from '@/hooks/use-store-while-focused';
import { useStoredData } from '@/hooks/use-stored-data';
import { ASSISTANT_NAMES } from '@/shared/assistant/providers';
import { formatDateTime } from '@/shared/time/format-date';
import type { Account } from '@/stores/account/account';
import type { ConversationStart } from '@/stores/assistant/conversation-store';

import { CLEAR_HISTORY_TEXT } from './clear-history-text';

export function HistoryScreen(): ReactElement {
  return (
    <SignedInScreen title="History">
      {(account) => <HistoryList account={account} />}
    </SignedInScreen>
  );
}

function HistoryList({ account }: { account: Account }): ReactElement | null {
  const isLoaded = useStoredData(account.learner.history.loadHistory);
  const queries = useStoreWhileFocused(account.learner.history).listQueries();
  const clearHistory = useClearHistory();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConversation(start: ConversationStart): void {
    account.conversation.startConversation(start);
    router.dismissTo('/ask');
  }

  if (!isLoaded) return null;
  if (queries.length === 0) {
    return (
      <EmptyState title="No questions yet" hint="What you ask is kept here, for your eyes only.">
        <Button label="Ask a question" onPress={() => openConversation({})} />
      </EmptyState>
    );
  }
  return (
    <>
      <RowList
        items={queries}
        renderRow={({ id, prompt, provider, wordId, createdAt }) => (
          <ListRow
            title={prompt}
            subtitle={`${ASSISTANT_NAMES[provider]} · ${formatDateTime(createdAt)}`}
            maxLineCount={2}
            onPress={() => openConversation({ provider, wordId, lastQueryId: id })}
          />
        )}
      />
      <Footer>
        <Button
          label="Clear history"
          icon="trash-outline"
          tone="neutral"
          onPress={() => setIsConfirming(true)}
        />
      </Footer>
      {isConfirming && (
        <ConfirmationSheet
          {...CLEAR_HISTORY_TEXT}
          onConfirm={clearHistory}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
