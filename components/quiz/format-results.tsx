import type { ReactElement } from 'react';

import { Card, Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { FORMAT_LABELS } from '@/shared/questions/format-labels';
import type { QuizItem } from '@/shared/quiz/practice-session';
import {
  getScorePercentage,
  listFormatResults,
  type FormatResult,
} from '@/shared/quiz/quiz-results';
import { formatDuration } from '@/shared/time/format-duration';

function describeResult(result: FormatResult): string {
  const { score, questionCount, meanElapsedMs } = result;
  const accuracy = `${score} of ${questionCount} correct (${getScorePercentage(result)}%)`;
  return meanElapsedMs ? `${accuracy} · ${formatDuration(meanElapsedMs)} a question` : accuracy;
}

export function FormatResults({ items }: { items: QuizItem[] }): ReactElement {
  return (
    <Section title="By format">
      <Card gap="$md">
        {listFormatResults(items).map((result) => (
          <Column key={result.format}>
            <Text variant="label">{FORMAT_LABELS[result.format]}</Text>
            <Text variant="caption">{describeResult(result)}</Text>
          </Column>
        ))}
      </Card>
    </Section>
  );
}
