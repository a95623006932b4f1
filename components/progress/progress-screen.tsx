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
import { DefinitionRow } from '@/components/words/entry/definition-row';
import { usePlanOverview } from '@/hooks/plan/use-plan-overview';
import { useStreakDayCount } from '@/hooks/plan/use-streak';
import { forecastReviews, listMostMissedWords } from '@/shared/plan/statistics';
import { formatNumber } from '@/shared/text/format-count';

import { FormatAccuracy } from './format-accuracy';
import { ReadinessSection } from './readiness-section';
import { ReviewForecast } from './review-forecast';
import { StudyCalendar } from './study-calendar';

export function ProgressScreen(): ReactElement {
  const overview = usePlanOverview();
  const streakDayCount = useStreakDayCount();
  const { startedWords, settings, today } = overview;
  const missedWords = listMostMissedWords(startedWords);

  return (
    <Screen>
      <Header title="Progress" left={<BackButton />} />
      <ScrollContent>
        <ReadinessSection overview={overview} />
        <Section title="Accuracy by question">
          <FormatAccuracy />
        </Section>
        <Section title="Study days">
          <StatisticGrid
            statistics={[
              { label: 'Day streak', value: formatNumber(streakDayCount) },
              { label: 'Words started', value: formatNumber(startedWords.length) },
            ]}
          />
          <StudyCalendar today={today} examDate={settings.examDate} />
          <Text variant="caption">One rest day a week keeps your streak.</Text>
        </Section>
        <Section title="Reviews ahead">
          <ReviewForecast days={forecastReviews(startedWords, today)} />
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
