import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StatisticGrid } from '@/components/ui/statistic-grid';
import { navigateBack } from '@/hooks/navigation';
import { useStreakDayCount } from '@/hooks/plan/use-streak';
import type { StudyQueue } from '@/shared/plan/study-queue';
import { formatNumber } from '@/shared/text/format-count';

export function StudySummary({ queue: { cards } }: { queue: StudyQueue }): ReactElement {
  const streakDayCount = useStreakDayCount();
  const wordCount = cards.filter((card) => !card.isRetry).length;
  const missedWordCount = new Set(cards.filter((card) => card.isRetry).map((card) => card.word))
    .size;

  return (
    <EmptyState
      title={wordCount > 0 ? 'Well done' : 'Nothing to study right now'}
      hint="Each word comes back just before you'd forget it."
    >
      <StatisticGrid
        statistics={[
          { label: 'Words', value: formatNumber(wordCount) },
          { label: 'First try', value: formatNumber(wordCount - missedWordCount) },
          { label: 'Day streak', value: formatNumber(streakDayCount) },
        ]}
      />
      <Button label="Done" onPress={navigateBack} />
    </EmptyState>
  );
}
