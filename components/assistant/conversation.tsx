import { useRef, type ReactElement } from 'react';
import { Keyboard, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { Footer } from '@/components/ui/footer';
import { Column, Row } from '@/components/ui/layout';
import { MascotBadge } from '@/components/ui/mascot-badge';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useAiCall } from '@/hooks/assistant/use-ai-call';
import { ASSISTANT_NAMES } from '@/shared/assistant/providers';
import type { Account } from '@/stores/account/account';

import { AnsweredExchange } from './answered-exchange';
import { PendingExchange } from './pending-exchange';
import { ProviderChips } from './provider-chips';
import { QuestionInput } from './question-input';
import { RemainingCalls } from './remaining-calls';

export function Conversation({ account }: { account: Account }): ReactElement {
  const { conversation, learner } = account;
  const { provider, lastQueryId, draft, pendingQuestion } = useStore(conversation);
  const thread = useStore(learner.history).listThread(lastQueryId);
  const runAiCall = useAiCall();
  const scrollViewRef = useRef<ScrollView>(null);

  /** Follows a growing answer only until its question reaches the top, so the start stays readable. */
  function scrollToExchange({ nativeEvent }: LayoutChangeEvent): void {
    if (thread.length > 0)
      scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.md });
  }

  function sendDraft(): void {
    Keyboard.dismiss();
    runAiCall(() => conversation.askQuestion(draft));
  }

  return (
    <>
      <ScrollContent ref={scrollViewRef}>
        <Row flexWrap="wrap" justifyContent="space-between">
          <ProviderChips
            value={provider}
            onChange={(newProvider) => conversation.editInput({ provider: newProvider })}
          />
          <RemainingCalls account={account} />
        </Row>
        {thread.map((query) => (
          <AnsweredExchange key={query.id} account={account} query={query} />
        ))}
        {pendingQuestion && (
          <View onLayout={scrollToExchange}>
            <PendingExchange
              question={pendingQuestion}
              onRetry={() => runAiCall(conversation.retryQuestion)}
            />
          </View>
        )}
        {thread.length === 0 && !pendingQuestion && (
          <Column flexGrow={1} gap="$md" justifyContent="center">
            <MascotBadge maxSize={120} />
            <Text color="$mutedText" textAlign="center">
              Ask about a word or your exam. Wren is short and direct. Sage adds roots and examples.
            </Text>
          </Column>
        )}
      </ScrollContent>
      <Footer>
        <QuestionInput
          text={draft}
          placeholder={thread.length > 0 ? 'Ask a follow-up' : `Ask ${ASSISTANT_NAMES[provider]}`}
          isBusy={pendingQuestion?.error === null}
          onChangeText={(text) => conversation.editInput({ draft: text })}
          onSend={sendDraft}
        />
      </Footer>
    </>
  );
}
