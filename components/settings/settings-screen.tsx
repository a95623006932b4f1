import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AccountActionsSection } from '@/components/account/account-actions-section';
import { AccountSection } from '@/components/account/account-section';
import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { useFeedbackMail } from '@/hooks/settings/use-feedback-mail';
import { useAccount } from '@/hooks/use-runtime';

import { ClearHistoryRow } from './clear-history-row';
import { PreferenceSections } from './preference-sections';
import { ResetRows } from './reset-rows';
import { StudySection } from './study-section';

export function SettingsScreen(): ReactElement {
  const composeFeedback = useFeedbackMail();
  const account = useAccount();
  return (
    <Screen>
      <Header title="Settings" />
      <ScrollContent>
        <AccountSection />
        <StudySection />
        <PreferenceSections />
        <Section title="Help">
          <ListRow title="Send feedback" icon="mail-outline" onPress={composeFeedback} />
          <ListRow
            title="About Wordlark"
            icon="information-circle-outline"
            onPress={() => router.push('/about')}
          />
        </Section>
        <Section title="Start fresh">
          <ResetRows />
          {account && <ClearHistoryRow />}
        </Section>
        {account && <AccountActionsSection account={account} />}
      </ScrollContent>
    </Screen>
  );
}
