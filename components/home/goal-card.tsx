import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { StageBar } from '@/components/plan/levels/stage-bar';
import { describeGoalDate } from '@/components/plan/plan-text';
import { Icon } from '@/components/ui/icon';
import { Card, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { countReadyWords, estimateGoal, getCurrentLevelNumber } from '@/shared/plan/goal';
import type { PlanOverview } from '@/shared/plan/plan-overview';
import { countStages } from '@/shared/plan/word-stage';
import { formatCount, formatNumber } from '@/shared/text/format-count';

function describeReadyWords(readyCount: number, goalCount: number): string {
  const goalWords = formatCount(goalCount, 'word');
  if (goalCount === 0) return 'Browse the most important words.';
  if (readyCount === 0) return `At this pace you'll cover about ${goalWords}.`;
  const verb = readyCount === 1 ? 'is' : 'are';
  return `About ${formatNumber(readyCount)} of your ${goalWords} ${verb} ready today.`;
}

export function GoalCard({ overview }: { overview: PlanOverview }): ReactElement {
  const goal = estimateGoal(overview);
  const words = overview.startedWords.map(({ word }) => word);
  const counts = {
    ...countStages(words, overview.progressView),
    new: goal.wordCount - words.length,
  };
  const title = `Level ${getCurrentLevelNumber(overview)} of ${goal.levelNumber} ${describeGoalDate(overview)}`;
  const caption = describeReadyWords(countReadyWords(overview), goal.wordCount);

  return (
    <Touchable aria-label={`${title}, ${caption}`} onPress={() => router.push('/levels')}>
      {(isPressed) => (
        <Card
          backgroundColor={isPressed ? '$tint' : '$surface'}
          paddingVertical="$md"
          y={isPressed ? 2 : 0}
        >
          <Row>
            <Text variant="label" flex={1}>
              {title}
            </Text>
            <Icon name="chevron-forward" />
          </Row>
          <StageBar counts={counts} />
          <Text variant="caption">{caption}</Text>
        </Card>
      )}
    </Touchable>
  );
}
