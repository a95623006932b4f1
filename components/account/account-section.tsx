import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useExpiredAccountName } from '@/hooks/account/use-expired-account-name';
import { useOpenUpgrades } from '@/hooks/upgrades/use-open-upgrades';
import { useAccount } from '@/hooks/use-runtime';

import { SyncCard } from './sync-card';

export function AccountSection(): ReactElement {
  const account = useAccount();
  const expiredAccountName = useExpiredAccountName();
  const openUpgrades = useOpenUpgrades();
  return (
    <Section title="Account">
      {account ? (
        <SyncCard account={account} />
      ) : (
        <ListRow
          title={expiredAccountName ? 'Sign in again' : 'Sign in'}
          subtitle={
            expiredAccountName
              ? `You've been signed out of ${expiredAccountName}`
              : 'Sync your progress and use the AI assistants'
          }
          icon="person-circle-outline"
          onPress={() => router.push('/sign-in')}
        />
      )}
      <ListRow title="Upgrades" icon="sparkles-outline" onPress={openUpgrades} />
    </Section>
  );
}
