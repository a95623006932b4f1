import type { ReactElement } from 'react';

import { describeGoalDate, describePlanWords } from '@/components/plan/plan-text';
import { Section } from '@/components/ui/section';
import { StatisticGrid } from '@/components/ui/statistic-grid';
import { Text } from '@/components/ui/text';
import { countReadyWords, estimateGoal, forecastReadyWords } from '@/shared/plan/goal';
import { listStartedWords } from '@/shared/plan/plan-context';
import type { PlanOverview } from '@/shared/plan/plan-overview';
import { buildLearningCurve, countUnrecalledMastered } from '@/shared/plan/statistics';
import { formatCount, formatNumber } from '@/shared/text/format-count';

import { GoalChart } from './goal-chart';

export function ReadinessSection({ overview }: { overview: PlanOverview }): ReactElement {
  const { startedWords, settings, today } = overview;
  const goal = estimateGoal(overview);
  const allExamsContext = { ...overview, settings: { ...settings, selectedExam: null } };
  const otherExamCount = listStartedWords(allExamsContext).length - startedWords.length;
  const curve = buildLearningCurve(startedWords, today, countUnrecalledMastered(overview));

  return (
    <Section title={describePlanWords(overview)}>
      <StatisticGrid
        statistics={[
          { label: 'Ready today', value: formatNumber(countReadyWords(overview)) },
          {
            label: `Expected ${describeGoalDate(overview)}`,
            value: formatNumber(forecastReadyWords(overview, goal)),
          },
        ]}
      />
      <Text variant="caption">
        Estimates of the words you would recall, today and if you keep your pace. A word you last
        missed is not ready.
      </Text>
      {otherExamCount > 0 && (
        <Text variant="caption">
          Not counted here: {formatCount(otherExamCount, 'word')} you started for other exams.
        </Text>
      )}
      <GoalChart curve={curve} goal={goal} />
    </Section>
  );
}
