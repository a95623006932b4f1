import type { ReactElement } from 'react';

import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { openWordGroup } from '@/hooks/navigation';
import { useProgressView } from '@/hooks/use-progress';
import { useSetting } from '@/hooks/use-setting';
import { countProgress } from '@/shared/progress/progress-counts';
import { formatCount, formatNumber } from '@/shared/text/format-count';
import { getGroupExam, listGroupWords, type WordGroup } from '@/shared/words/word-group';

const MIN_PROGRESS_WIDTH = 44;

/** Opens `group`, and counts the words that its screen shows first. */
export function GroupRow({ group }: { group: WordGroup }): ReactElement {
  const progressView = useProgressView();
  const [selectedExam] = useSetting('selectedExam');
  const words = listGroupWords(group, getGroupExam(group, selectedExam));
  const { masteredCount, totalCount } = countProgress(words, progressView);
  const progressLabel = `${formatNumber(masteredCount)} of ${formatCount(totalCount, 'word')} mastered`;

  return (
    <ListRow
      aria-label={`${group.title}, ${group.description}, ${progressLabel}`}
      title={group.title}
      subtitle={group.description}
      accessory={
        <Column aria-hidden gap="$xxs" minWidth={MIN_PROGRESS_WIDTH}>
          <Text variant="caption" maxFontSizeMultiplier={LIMITED_FONT_SCALE} textAlign="center">
            {formatNumber(masteredCount)}/{formatNumber(totalCount)}
          </Text>
          <ProgressBar label={progressLabel} value={masteredCount} max={totalCount} />
        </Column>
      }
      onPress={() => openWordGroup(group.key)}
    />
  );
}
