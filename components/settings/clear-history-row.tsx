import type { ReactElement } from 'react';

import { CLEAR_HISTORY_TEXT } from '@/components/assistant/history/clear-history-text';
import { DestructiveRow } from '@/components/ui/destructive-row';
import { useClearHistory } from '@/hooks/assistant/use-clear-history';

export function ClearHistoryRow(): ReactElement {
  const clearHistory = useClearHistory();
  return (
    <DestructiveRow
      title="Clear chat history"
      icon="chatbubble-outline"
      confirmation={{ ...CLEAR_HISTORY_TEXT, onConfirm: clearHistory }}
    />
  );
}
