import type { ReactElement } from 'react';

import { Card, Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useLearnerStores } from '@/hooks/use-runtime';
import { useStoreWhileFocused } from '@/hooks/use-store-while-focused';
import { computeFormatAccuracies } from '@/shared/plan/statistics';
import { FORMAT_LABELS } from '@/shared/questions/format-labels';
import { formatCount } from '@/shared/text/format-count';

export function FormatAccuracy(): ReactElement {
  const studyDays = useStoreWhileFocused(useLearnerStores().studyDays).listStudyDays();
  const accuracies = computeFormatAccuracies(studyDays);
  if (accuracies.length === 0)
    return <Text color="$mutedText">Answer a few questions to see which kinds need work.</Text>;

  return (
    <Card gap="$md">
      {accuracies.map(({ format, answerCount, percentage }) => (
        <Column key={format} gap="$xxs">
          <Row flexWrap="wrap" justifyContent="space-between" rowGap={0}>
            <Text variant="label" flexShrink={1}>
              {FORMAT_LABELS[format]}
            </Text>
            <Text variant="caption" flexShrink={1}>
              {percentage}% of {formatCount(answerCount, 'question')}
            </Text>
          </Row>
          <ProgressBar label={`${FORMAT_LABELS[format]} accuracy`} value={percentage} max={100} />
        </Column>
      ))}
    </Card>
  );
}
