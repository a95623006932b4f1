import { useAccount, useRuntime } from '@/hooks/use-runtime';

export function useClearHistory(): () => void {
  const { database, overlay } = useRuntime();
  const account = useAccount();
  return () => {
    database.runTransaction(() => {
      account?.conversation.clearConversation();
      account?.learner.history.clearHistory();
    });
    account?.sync.syncInBackground();
    overlay.showToast('History cleared.');
  };
}
