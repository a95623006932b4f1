import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Footer } from '@/components/ui/footer';
import { StatisticGrid } from '@/components/ui/statistic-grid';
import { navigateBack } from '@/hooks/navigation';
import { useStreakDayCount } from '@/hooks/plan/use-streak';
import { isWordDue, listStartedWords, type PlanContext } from '@/shared/plan/plan-context';
import { formatCount, formatNumber } from '@/shared/text/format-count';
import { addDays } from '@/shared/time/local-date';

import { ReminderOffer } from './reminder-offer';

/** Sums up the whole day, however many sessions it has had. */
export function StudySummary({ context }: { context: PlanContext }): ReactElement {
  const { today } = context;
  const streakDayCount = useStreakDayCount();
  const startedWords = listStartedWords(context);
  const states = startedWords.map(({ review }) => review);
  const studiedCount = states.filter((state) => state.lastReviewDate === today).length;
  const learnedCount = states.filter(
    (state) => state.firstRecallDate === today && state.missCount > 0,
  ).length;
  const tomorrow = addDays(today, 1);
  const dueCount = startedWords.filter((startedWord) => isWordDue(startedWord, tomorrow)).length;

  return (
    <>
      <EmptyState
        title={studiedCount > 0 ? 'Well done' : 'Nothing to study right now'}
        hint={
          dueCount > 0
            ? `Tomorrow starts with ${formatCount(dueCount, 'word')} to review.`
            : "Each word comes back just before you'd forget it."
        }
      >
        <StatisticGrid
          statistics={[
            { label: 'Words today', value: formatNumber(studiedCount) },
            { label: 'Newly learned', value: formatNumber(learnedCount) },
            { label: 'Day streak', value: formatNumber(streakDayCount) },
          ]}
        />
        <ReminderOffer />
      </EmptyState>
      <Footer>
        <Button label="Done" onPress={navigateBack} />
      </Footer>
    </>
  );
}
