import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useUsage } from '@/hooks/assistant/use-usage';
import { DAILY_AI_LIMITS } from '@/shared/assistant/ai-protocol';
import { formatTime } from '@/shared/time/format-date';
import type { Account } from '@/stores/account/account';

interface AiLimitSheetProps {
  account: Account;
  onClose: () => void;
}

export function AiLimitSheet({ account, onClose }: AiLimitSheetProps): ReactElement {
  const usage = useUsage(account);
  const dailyLimit = usage?.dailyLimit ?? DAILY_AI_LIMITS.free;

  return (
    <Sheet title={`You've used today's ${dailyLimit} AI questions`} onClose={onClose}>
      {usage && (
        <Text>
          You get {dailyLimit} more at {formatTime(usage.resetsAt)}.
        </Text>
      )}
      <Button label="OK" tone="neutral" onPress={onClose} />
    </Sheet>
  );
}
