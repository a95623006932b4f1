import type { ReactElement } from 'react';

import { ExpiredSessionCard } from '@/components/account/expired-session-card';
import { RestoreCard } from '@/components/account/restore-card';
import { ExamChips } from '@/components/exam/exam-chips';
import { PlanConflictCard } from '@/components/plan/plan-conflict-card';
import { AccentSuggestion } from '@/components/settings/accent-suggestion';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useIsRestoring } from '@/hooks/account/use-is-restoring';
import { useOpenConversation } from '@/hooks/assistant/use-open-conversation';
import { useAccount } from '@/hooks/use-runtime';

import { PlanSection } from './plan-section';
import { PracticeRow } from './practice-row';
import { ProgressCounts } from './progress-counts';
import { PromptBrowser } from './prompt-browser';
import { StreakChip } from './streak-chip';
import { WordOfTheDayCard } from './word-of-the-day-card';

export function HomeScreen(): ReactElement {
  const openConversation = useOpenConversation();
  const account = useAccount();
  const isRestoring = useIsRestoring();
  return (
    <Screen>
      <Header
        title="Wordlark"
        right={<StreakChip />}
        left={
          <IconButton
            label="Ask AI"
            icon="chatbubble-ellipses-outline"
            onPress={() => openConversation()}
          />
        }
      />
      <ScrollContent>
        <ExpiredSessionCard />
        <PlanConflictCard />
        <ExamChips isScrollable />
        <AccentSuggestion />
        {account && isRestoring ? <RestoreCard account={account} /> : <PlanSection />}
        <WordOfTheDayCard />
        <ProgressCounts />
        <PracticeRow />
        <PromptBrowser />
      </ScrollContent>
    </Screen>
  );
}
