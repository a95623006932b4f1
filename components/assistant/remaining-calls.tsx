import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { useUsage } from '@/hooks/assistant/use-usage';
import type { Account } from '@/stores/account/account';

export function RemainingCalls({ account }: { account: Account }): ReactElement | null {
  const usage = useUsage(account);
  if (!usage) return null;
  return (
    <Text variant="caption">
      {Math.max(0, usage.dailyLimit - usage.aiCalls)} of {usage.dailyLimit} left today
    </Text>
  );
}
