import type { ReactElement } from 'react';

import { ExamChips } from '@/components/exam/exam-chips';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useOpenConversation } from '@/hooks/assistant/use-open-conversation';

import { PlanCard } from './plan-card';
import { PracticeRow } from './practice-row';
import { ProgressCounts } from './progress-counts';
import { PromptBrowser } from './prompt-browser';
import { StreakChip } from './streak-chip';
import { WordOfTheDayCard } from './word-of-the-day-card';

export function HomeScreen(): ReactElement {
  const openConversation = useOpenConversation();
  return (
    <Screen>
      <Header
        title="Wordlark"
        right={<StreakChip />}
        left={
          <IconButton
            label="Ask AI"
            icon="chatbubble-ellipses-outline"
            onPress={() => openConversation({})}
          />
        }
      />
      <ScrollContent>
        <ExamChips isScrollable />
        <WordOfTheDayCard />
        <PlanCard />
        <ProgressCounts />
        <PracticeRow />
        <PromptBrowser />
      </ScrollContent>
    </Screen>
  );
}
