import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useUsageQuery } from '@/hooks/assistant/use-usage';
import { describeFailure } from '@/hooks/failure-messages';
import type { Account } from '@/stores/account/account';

interface AiConsentSheetProps {
  account: Account;
  onAgree?: () => void;
  onClose: () => void;
}

export function AiConsentSheet({ account, onAgree, onClose }: AiConsentSheetProps): ReactElement {
  const { data: usage, error, isFetching, refetch } = useUsageQuery(account);
  const serviceNames = usage?.serviceNames ?? [];
  const hasNames = serviceNames.length > 0;

  function recordConsent(): void {
    account.learner.settings.changeSettings({ hasAiConsent: true });
    onClose();
    onAgree?.();
  }

  return (
    <Sheet title="Before you ask" onClose={onClose}>
      <Text>
        To answer you, write quizzes and read aloud, Wordlark sends your questions, the answers and
        the words involved to outside AI services
        {hasNames ? ` (${serviceNames.join(', ')})` : ''}. It never sends your email address.
      </Text>
      <Text>AI can be wrong. You can turn this off or clear your history in Settings.</Text>
      {!hasNames && isFetching && <Spinner label="Loading the names of the AI services" />}
      {!hasNames && !isFetching && (
        <Notice
          icon="warning"
          message={error ? describeFailure(error) : "AI isn't available right now."}
        >
          <Button label="Try again" size="small" onPress={() => void refetch()} />
        </Notice>
      )}
      <Button label="Agree and continue" isDisabled={!hasNames} onPress={recordConsent} />
      <Button label="Not now" tone="neutral" onPress={onClose} />
    </Sheet>
  );
}
