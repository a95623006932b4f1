import type { ReactElement } from 'react';

import { getExamLabel } from '@/components/exam/exam-labels';
import { StudyFirstRow } from '@/components/my-words/study-first-row';
import { ChipGroup } from '@/components/ui/chip-group';
import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { GroupWords } from '@/hooks/words/use-group-words';
import type { ExamSelection } from '@/shared/catalog/exams';
import { formatNumber } from '@/shared/text/format-count';
import { listGroupWords, type WordGroup } from '@/shared/words/word-group';

interface GroupSummaryProps {
  group: WordGroup;
  groupWords: GroupWords;
}

function describeProgress(
  group: WordGroup,
  { exam, examOptions, words, counts }: GroupWords,
): string {
  const lockedCount = words.length - counts.totalCount;
  const parts = [
    `${formatNumber(counts.masteredCount)} of ${formatNumber(counts.totalCount)} mastered`,
  ];
  if (lockedCount > 0) parts.push(`${formatNumber(lockedCount)} locked`);
  if (!group.list && examOptions.length === 0) parts.push(getExamLabel(exam));
  return parts.join(' · ');
}

export function GroupSummary({ group, groupWords }: GroupSummaryProps): ReactElement {
  const { exam, examOptions, counts, setExam } = groupWords;
  const getOptionLabel = (option: ExamSelection): string =>
    `${getExamLabel(option)} (${formatNumber(listGroupWords(group, option).length)})`;

  return (
    <Column gap="$sm" paddingBottom="$sm">
      <Column>
        <Text variant="title" role="heading">
          {group.title}
        </Text>
        <Text color="$mutedText">{group.description}</Text>
      </Column>
      <ProgressBar label="Words mastered" value={counts.masteredCount} max={counts.totalCount} />
      <Text variant="caption">{describeProgress(group, groupWords)}</Text>
      {group.list && <StudyFirstRow list={group.list} />}
      {examOptions.length > 0 && (
        <ChipGroup
          label="Words to show"
          options={examOptions}
          value={exam}
          getOptionLabel={getOptionLabel}
          maxColumnCount={2}
          onChange={setExam}
        />
      )}
    </Column>
  );
}
