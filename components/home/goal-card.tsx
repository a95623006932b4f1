import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { StageBar } from '@/components/plan/levels/stage-bar';
import { describeGoalLevel, describeGoalWords } from '@/components/plan/plan-text';
import { Icon } from '@/components/ui/icon';
import { Card, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { estimateGoal } from '@/shared/plan/goal';
import type { PlanOverview } from '@/shared/plan/plan-overview';
import { countStages } from '@/shared/plan/word-stage';

export function GoalCard({ overview }: { overview: PlanOverview }): ReactElement {
  const goal = estimateGoal(overview);
  const words = overview.startedWords.map(({ word }) => word).concat(overview.markedWords);
  const counts = {
    ...countStages(words, overview.progressView),
    new: goal.wordCount - words.length,
  };
  const title = describeGoalLevel(overview, goal);
  const caption = describeGoalWords(overview, goal);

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
