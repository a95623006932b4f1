import type { ReactElement } from 'react';

import { ExamChips } from '@/components/exam/exam-chips';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';

import { ProgressCounts } from './progress-counts';
import { PromptBrowser } from './prompt-browser';
import { WordOfTheDayCard } from './word-of-the-day-card';

export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Wordlark" />
      <ScrollContent>
        <ExamChips isScrollable />
        <WordOfTheDayCard />
        <ProgressCounts />
        <PromptBrowser />
      </ScrollContent>
    </Screen>
  );
}
