import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { WORD_STAGES, type StageCounts } from '@/shared/plan/word-stage';

import { STAGE_STYLES } from './stage-styles';

export function StageLegend({ counts }: { counts: StageCounts }): ReactElement {
  return (
    <Row flexWrap="wrap" justifyContent="space-between" rowGap={0}>
      {WORD_STAGES.map((stage) => {
        const { icon } = STAGE_STYLES[stage];
        return (
          <Row key={stage} gap="$xxs">
            {icon && <Icon name={icon} size={14} color="mutedText" />}
            <Text variant="caption">{`${counts[stage]} ${stage}`}</Text>
          </Row>
        );
      })}
    </Row>
  );
}
