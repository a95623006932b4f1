import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card, Row } from '@/components/ui/layout';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Account } from '@/stores/account/account';

function describeRestore(isOnline: boolean, hasFailed: boolean): string {
  if (!isOnline) return "You're offline. It will carry on when you reconnect.";
  if (hasFailed) return 'It was interrupted, and will carry on from where it stopped.';
  return 'Your plan will be here in a moment. You can look around in the meantime.';
}

/** Stands where the plan would be until the first pull after sign-in has finished. */
export function RestoreCard({ account }: { account: Account }): ReactElement {
  const isOnline = useIsOnline();
  const hasFailed = useStore(account.sync, (status) => status.failureCount > 0);
  return (
    <Card backgroundColor="$tint">
      <Row>
        <Text variant="heading" role="heading" flex={1}>
          Restoring your progress
        </Text>
        {isOnline && <Spinner label="Restoring" />}
      </Row>
      <Text variant="caption">{describeRestore(isOnline, hasFailed)}</Text>
    </Card>
  );
}
