import type { ReactElement } from 'react';

import { describeGoalDate } from '@/components/plan/plan-text';
import { BackButton } from '@/components/ui/back-button';
import { Header } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { RowList } from '@/components/ui/row-list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { usePlanOverview } from '@/hooks/plan/use-plan-overview';
import { estimateGoal, getCurrentLevelNumber } from '@/shared/plan/goal';
import { LEVEL_SIZE, listLevels } from '@/shared/plan/levels';

import { LevelRow } from './level-row';

export function LevelsScreen(): ReactElement {
  const overview = usePlanOverview();
  const exam = overview.settings.selectedExam;
  const levels = listLevels(overview.catalog, exam);
  const currentLevel = levels[getCurrentLevelNumber(overview) - 1];
  const goalLevelNumber = estimateGoal(overview).levelNumber;

  return (
    <Screen>
      <Header title={exam ? `${exam} levels` : 'Levels'} left={<BackButton />} />
      <RowList
        header={
          <Column gap="$md" paddingBottom="$sm">
            <Text color="$mutedText">
              Each level has {LEVEL_SIZE} words, the most important first. At your pace you reach
              level {goalLevelNumber} {describeGoalDate(overview)}.
              {overview.pickedWords.length > 0 && ' The words you picked come before the levels.'}
            </Text>
            {currentLevel && <LevelRow level={currentLevel} note="You are here" />}
            <Text variant="overline" role="heading">
              All levels
            </Text>
          </Column>
        }
        items={levels}
        renderRow={(level) => (
          <LevelRow
            level={level}
            note={level.levelNumber === goalLevelNumber ? 'Your goal' : undefined}
          />
        )}
      />
    </Screen>
  );
}
