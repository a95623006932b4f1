import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { describeDaysLeft, describePace } from '@/components/plan/plan-text';
import { Button } from '@/components/ui/button';
import { Card, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { usePlanContext } from '@/hooks/plan/use-plan-context';
import { EXTRA_MINUTES } from '@/hooks/plan/use-study-session';
import { useLearnerStores } from '@/hooks/use-runtime';
import { useStoreWhileFocused } from '@/hooks/use-store-while-focused';
import { getDailyCardCount, planRestOfDay } from '@/shared/plan/daily-plan';

export function PlanCard(): ReactElement {
  const context = usePlanContext();
  const usedCardCount = useStoreWhileFocused(useLearnerStores().studyDays).countUsedPlanCards(
    context.today,
  );
  const { newWords, reviewWords, startedWordCount } = planRestOfDay(context, usedCardCount);
  const isDone = newWords.length + reviewWords.length === 0;
  const dailyCardCount = getDailyCardCount(context);

  return (
    <Card paddingTop="$md">
      <Row flexWrap="wrap" justifyContent="space-between" marginBottom={-SPACING.xs} rowGap={0}>
        <Text variant="label" role="heading" flexShrink={1}>
          {isDone
            ? "Today's plan is done"
            : `Today: ${newWords.length} new, ${reviewWords.length} to review`}
        </Text>
        <TextButton label={describeDaysLeft(context)} onPress={() => router.push('/plan')} />
      </Row>
      <ProgressBar
        label="Today's plan"
        value={isDone ? dailyCardCount : usedCardCount}
        max={dailyCardCount}
      />
      {isDone ? (
        <Button
          label={`Study ${EXTRA_MINUTES} more minutes`}
          tone="neutral"
          onPress={() => router.push('/study?mode=extra')}
        />
      ) : (
        <Button
          label={usedCardCount > 0 ? 'Continue studying' : 'Start studying'}
          onPress={() => router.push('/study')}
        />
      )}
      <Text variant="caption">{describePace(context, startedWordCount)}</Text>
    </Card>
  );
}
