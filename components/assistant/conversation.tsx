import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { Footer } from '@/components/ui/footer';
import { useAiCall } from '@/hooks/assistant/use-ai-call';
import { ASSISTANT_NAMES } from '@/shared/assistant/providers';
import type { Account } from '@/stores/account/account';

import { ExchangeList } from './exchange-list';
import { QuestionInput } from './question-input';

export function Conversation({ account }: { account: Account }): ReactElement {
  const { conversation, learner } = account;
  const { conversationIndex, provider, lastQueryId, draft, pendingQuestions, activeQuestionId } =
    useStore(conversation);
  const thread = useStore(learner.history).listThread(lastQueryId);
  const runAiCall = useAiCall();

  function sendDraft(): void {
    Keyboard.dismiss();
    runAiCall(() => conversation.askQuestion(draft));
  }

  return (
    <>
      <ExchangeList key={conversationIndex} account={account} thread={thread} />
      <Footer>
        <QuestionInput
          text={draft}
          placeholder={thread.length > 0 ? 'Ask a follow-up' : `Ask ${ASSISTANT_NAMES[provider]}`}
          isBusy={pendingQuestions.some(
            ({ id, attempt }) => id === activeQuestionId && attempt.status === 'in_progress',
          )}
          onChangeText={(text) => conversation.editInput({ draft: text })}
          onSend={sendDraft}
        />
      </Footer>
    </>
  );
}
