import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card, Column } from '@/components/ui/layout';
import { NoticeLine } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { describeFailure, OFFLINE_MESSAGE } from '@/hooks/failure-messages';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsOnline } from '@/hooks/use-is-online';
import { useStoreWhileFocused } from '@/hooks/use-store-while-focused';
import { formatCount } from '@/shared/text/format-count';
import { formatDateTime } from '@/shared/time/format-date';
import type { Account } from '@/stores/account/account';

export function SyncCard({ account }: { account: Account }): ReactElement {
  const { isSyncing, unsentCount, lastSyncedAt, lastError, needsAppUpdate } = useStoreWhileFocused(
    account.sync,
  );
  const isOnline = useIsOnline();
  const { runAction: runSync } = useAsyncAction("Couldn't sync.", async () => {
    // Upgrades and AI usage are not synced records.
    void account.learner.queryCache.queryClient.invalidateQueries();
    await account.sync.runSync();
  });

  return (
    <Card backgroundColor="$tint">
      <Column>
        <Text variant="label" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {account.session.user.email ?? 'Signed in'}
        </Text>
        <Text variant="caption">
          {lastSyncedAt ? `Last synced ${formatDateTime(lastSyncedAt)}` : 'Not synced yet'}
        </Text>
        <Text variant="caption">
          {unsentCount > 0 ? `${formatCount(unsentCount, 'change')} waiting` : 'No changes waiting'}
        </Text>
      </Column>
      {isOnline && lastError !== null && (
        <NoticeLine icon="warning" color="dangerText" message={describeFailure(lastError)} />
      )}
      {needsAppUpdate && (
        <NoticeLine
          icon="arrow-up-circle"
          color="text"
          message="Some of your data needs a newer version of Wordlark. Update the app to sync it."
        />
      )}
      <Button
        label={isOnline ? 'Sync now' : OFFLINE_MESSAGE}
        icon={isOnline ? 'sync' : 'cloud-offline'}
        size="small"
        tone="neutral"
        isDisabled={!isOnline}
        isLoading={isSyncing}
        onPress={runSync}
      />
    </Card>
  );
}
