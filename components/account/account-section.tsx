import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useOpenUpgrades } from '@/hooks/upgrades/use-open-upgrades';
import { useAccount } from '@/hooks/use-runtime';

import { SyncCard } from './sync-card';

export function AccountSection(): ReactElement {
  const account = useAccount();
  const openUpgrades = useOpenUpgrades();
  return (
    <Section title="Account">
      {account ? (
        <SyncCard account={account} />
      ) : (
        <ListRow
          title="Sign in"
          subtitle="Sync your progress and use the AI assistants"
          icon="person-circle-outline"
          onPress={() => router.push('/sign-in')}
        />
      )}
      <ListRow title="Upgrades" icon="sparkles-outline" onPress={openUpgrades} />
    </Section>
  );
}
