import { useRef, type ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { Column, Row } from '@/components/ui/layout';
import { MascotBadge } from '@/components/ui/mascot-badge';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useAiCall } from '@/hooks/assistant/use-ai-call';
import type { AiQuery } from '@/shared/assistant/ai-query';
import type { Account } from '@/stores/account/account';

import { AnsweredExchange } from './answered-exchange';
import { ASSISTANTS_HINT } from './assistant-text';
import { PendingExchange } from './pending-exchange';
import { ProviderChips } from './provider-chips';
import { RemainingCalls } from './remaining-calls';

interface ExchangeListProps {
  account: Account;
  thread: AiQuery[];
}

/** Shows `thread`, every failed question and the active one. It opens at the conversation's last question. */
export function ExchangeList({ account, thread }: ExchangeListProps): ReactElement {
  const { conversation } = account;
  const { provider, lastQueryId, pendingQuestions, activeQuestionId } = useStore(conversation);
  const questions = pendingQuestions.filter(
    ({ id, attempt }) => attempt.status === 'failed' || id === activeQuestionId,
  );
  const exchangeCount = thread.length + questions.length;
  const lastQuestionId = activeQuestionId ?? lastQueryId;
  const runAiCall = useAiCall();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  /** Follows a growing answer only until its question reaches the top, so the start stays readable. */
  function scrollToExchange({ nativeEvent }: LayoutChangeEvent): void {
    hasScrolledRef.current = true;
    if (exchangeCount > 1)
      scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.md });
  }

  /** A stored answer changes its height during Recite, which must not scroll. */
  function scrollToExchangeOnce(event: LayoutChangeEvent): void {
    if (!hasScrolledRef.current) scrollToExchange(event);
  }

  return (
    <ScrollContent ref={scrollViewRef}>
      <Row flexWrap="wrap" justifyContent="space-between">
        <ProviderChips
          value={provider}
          onChange={(newProvider) => conversation.editInput({ provider: newProvider })}
        />
        <RemainingCalls account={account} />
      </Row>
      {thread.map((query) => (
        <View
          key={query.id}
          onLayout={query.id === lastQuestionId ? scrollToExchangeOnce : undefined}
        >
          <AnsweredExchange account={account} query={query} />
        </View>
      ))}
      {questions.map((question) => (
        <View
          key={question.id}
          onLayout={question.id === lastQuestionId ? scrollToExchange : undefined}
        >
          <PendingExchange
            question={question}
            onRetry={() => runAiCall(() => conversation.retryQuestion(question.id))}
            onDiscard={() => conversation.discardQuestion(question.id)}
          />
        </View>
      ))}
      {exchangeCount === 0 && (
        <Column flexGrow={1} gap="$md" justifyContent="center">
          <MascotBadge maxSize={120} />
          <Text color="$mutedText" textAlign="center">
            Ask about a word or your exam. {ASSISTANTS_HINT}
          </Text>
        </Column>
      )}
    </ScrollContent>
  );
}
