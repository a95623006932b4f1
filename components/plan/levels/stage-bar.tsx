import type { ReactElement } from 'react';

import { Card, Column } from '@/components/ui/layout';
import { WORD_STAGES, type StageCounts } from '@/shared/plan/word-stage';

import { STAGE_STYLES } from './stage-styles';

/** Decorative: the text beside it carries the figures. */
export function StageBar({ counts }: { counts: StageCounts }): ReactElement {
  return (
    <Card aria-hidden flexDirection="row" gap={0} height={12} overflow="hidden" padding={0}>
      {WORD_STAGES.map((stage) => (
        <Column
          key={stage}
          backgroundColor={`$${STAGE_STYLES[stage].fillColor}`}
          flexGrow={counts[stage]}
        />
      ))}
    </Card>
  );
}
