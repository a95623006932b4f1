import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { StatisticGrid } from '@/components/ui/statistic-grid';
import { Text } from '@/components/ui/text';
import { DefinitionRow } from '@/components/word/definition-row';
import { usePlanContext } from '@/hooks/plan/use-plan-context';
import { useStreakDayCount } from '@/hooks/plan/use-streak';
import { listStartedWords } from '@/shared/plan/plan-context';
import { forecastReviews, listMostMissedWords, sumExpectedRecall } from '@/shared/plan/statistics';
import { formatNumber } from '@/shared/text/format-count';

import { ReviewForecast } from './review-forecast';
import { StudyCalendar } from './study-calendar';

export function ProgressScreen(): ReactElement {
  const context = usePlanContext();
  const streakDayCount = useStreakDayCount();
  const startedWords = listStartedWords(context);
  const missedWords = listMostMissedWords(startedWords);
  const recallPercentage = Math.round(
    (100 * sumExpectedRecall(startedWords, context.today)) / startedWords.length,
  );

  return (
    <Screen>
      <Header title="Progress" left={<BackButton />} />
      <ScrollContent>
        <StatisticGrid
          statistics={[
            { label: 'Day streak', value: formatNumber(streakDayCount) },
            { label: 'Words started', value: formatNumber(startedWords.length) },
            {
              label: 'Expected recall',
              value: startedWords.length > 0 ? `${recallPercentage}%` : '–',
            },
          ]}
        />
        <Section title="Study days">
          <StudyCalendar today={context.today} />
        </Section>
        <Section title="Reviews ahead">
          <ReviewForecast days={forecastReviews(startedWords, context.today)} />
        </Section>
        <Section title="Most missed">
          {missedWords.length > 0 ? (
            <Button label="Study these words" onPress={() => router.push('/study?mode=missed')} />
          ) : (
            <Text color="$mutedText">
              Words you miss on cards and in quizzes will show up here.
            </Text>
          )}
          {missedWords.map((word) => (
            <DefinitionRow key={word.id} word={word} />
          ))}
        </Section>
      </ScrollContent>
    </Screen>
  );
}
