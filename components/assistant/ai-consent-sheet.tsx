import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useUsage } from '@/hooks/assistant/use-usage';
import type { Account } from '@/stores/account/account';

interface AiConsentSheetProps {
  account: Account;
  onAgree: () => void;
  onClose: () => void;
}

export function AiConsentSheet({ account, onAgree, onClose }: AiConsentSheetProps): ReactElement {
  const serviceNames = useUsage(account)?.serviceNames ?? [];

  function recordConsent(): void {
    account.learner.settings.changeSettings({ hasAiConsent: true });
    onClose();
    onAgree();
  }

  return (
    <Sheet title="Before you ask" onClose={onClose}>
      <Text>
        To answer you, write quizzes and read aloud, Wordlark sends your questions, the answers and
        the words involved to outside AI services
        {serviceNames.length > 0 ? ` (${serviceNames.join(', ')})` : ''}. It never sends your email
        address.
      </Text>
      <Text>AI can be wrong. You can clear your history at any time.</Text>
      <Button label="Agree and continue" onPress={recordConsent} />
      <Button label="Not now" tone="neutral" onPress={onClose} />
    </Sheet>
  );
}
