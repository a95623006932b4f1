import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useUsage } from '@/hooks/assistant/use-usage';
import { DAILY_AI_LIMITS } from '@/shared/assistant/ai-protocol';
import { formatTime } from '@/shared/time/format-date';
import type { Account } from '@/stores/account/account';

import { ProductCard } from './product-card';

interface AiLimitSheetProps {
  account: Account;
  onLimitRaised: () => void;
  onClose: () => void;
}

export function AiLimitSheet({ account, onLimitRaised, onClose }: AiLimitSheetProps): ReactElement {
  const usage = useUsage(account);
  const hasAiPlus = useStore(account.learner.ownership, (ownership) => ownership.ai_plus);
  const dailyLimit = hasAiPlus ? DAILY_AI_LIMITS.aiPlus : DAILY_AI_LIMITS.free;

  useEffect(
    () =>
      account.learner.ownership.subscribe((ownership, previousOwnership) => {
        if (!ownership.ai_plus || previousOwnership.ai_plus) return;
        onClose();
        onLimitRaised();
      }),
    [account, onLimitRaised, onClose],
  );

  return (
    <Sheet title={`You've used today's ${dailyLimit} AI questions`} onClose={onClose}>
      {usage && (
        <Text>
          You get {dailyLimit} more at {formatTime(usage.resetsAt)}.
        </Text>
      )}
      {!hasAiPlus && <ProductCard account={account} productId="ai_plus" />}
      <Button label="I'll wait" tone="neutral" onPress={onClose} />
    </Sheet>
  );
}
