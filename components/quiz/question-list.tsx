import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { openQuizReview } from '@/hooks/navigation';
import type { QuizItem } from '@/shared/quiz/practice-session';
import type { Quiz } from '@/shared/quiz/quiz';
import { gradeItem } from '@/shared/quiz/quiz-results';

import { UNOFFICIAL_NOTE } from './quiz-text';

const ICONS_BY_OUTCOME = {
  Correct: 'checkmark-circle',
  'Partly right': 'contrast',
  Missed: 'close-circle-outline',
  'Not answered': 'remove-circle-outline',
} as const;

function describeOutcome(item: QuizItem): keyof typeof ICONS_BY_OUTCOME {
  if (item.answer === null) return 'Not answered';
  const { isCorrect, credit } = gradeItem(item);
  if (isCorrect) return 'Correct';
  return credit > 0 ? 'Partly right' : 'Missed';
}

export function QuestionList({ quiz }: { quiz: Quiz }): ReactElement {
  return (
    <Section title="Review the questions">
      {quiz.items.map((item, index) => {
        const outcome = describeOutcome(item);
        return (
          <ListRow
            key={index}
            aria-label={`Review question ${index + 1}, ${outcome}`}
            title={`${index + 1}. ${outcome}`}
            subtitle={item.question.text.replaceAll('**', '').replace(/\s+/g, ' ')}
            maxLineCount={2}
            icon={ICONS_BY_OUTCOME[outcome]}
            onPress={() => openQuizReview(quiz.id, index)}
          />
        );
      })}
      <Text variant="caption">{UNOFFICIAL_NOTE}</Text>
    </Section>
  );
}
