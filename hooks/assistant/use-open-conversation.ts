import { router } from 'expo-router';

import { useRequireAccount } from '@/hooks/account/use-require-account';
import type { ConversationStart } from '@/stores/assistant/conversation-store';

/** Returns a function that opens Ask AI; without `start`, at any unfinished conversation. A guest signs in first. */
export function useOpenConversation(): (start?: ConversationStart) => void {
  const requireAccount = useRequireAccount();
  return (start) =>
    requireAccount(({ conversation }) => {
      if (start) conversation.startConversation(start);
      else conversation.resumeConversation();
      router.push('/ask');
    });
}
