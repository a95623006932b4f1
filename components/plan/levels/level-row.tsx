import type { ReactElement } from 'react';

import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { openWordGroup } from '@/hooks/navigation';
import { useProgressView } from '@/hooks/use-progress';
import type { Level } from '@/shared/plan/levels';
import { countStages, WORD_STAGES } from '@/shared/plan/word-stage';

import { StageBar } from './stage-bar';

const BAR_WIDTH = 72;

export function LevelRow({ level, note }: { level: Level; note?: string }): ReactElement {
  const counts = countStages(level.words, useProgressView());
  const stages = WORD_STAGES.filter((stage) => counts[stage] > 0);
  return (
    <ListRow
      title={`Level ${level.levelNumber}${note ? ` · ${note}` : ''}`}
      subtitle={stages.map((stage) => `${counts[stage]} ${stage}`).join(', ')}
      accessory={
        <Column width={BAR_WIDTH}>
          <StageBar counts={counts} />
        </Column>
      }
      onPress={() => openWordGroup({ type: 'level', id: level.id })}
    />
  );
}
