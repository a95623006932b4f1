import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useStartPractice } from '@/hooks/quiz/use-start-practice';
import type { QuizSetup } from '@/stores/quiz-store';

interface PracticeCardProps {
  setup: QuizSetup;
  isDisabled: boolean;
}

export function PracticeCard({ setup, isDisabled }: PracticeCardProps): ReactElement {
  const startPractice = useStartPractice();
  return (
    <Card>
      <Text variant="heading" role="heading">
        Practice
      </Text>
      <Text variant="caption">Meanings, blanks and synonyms. No account or network needed.</Text>
      <Button
        label="Start practice"
        icon="barbell"
        tone="neutral"
        isDisabled={isDisabled}
        onPress={() => startPractice(setup)}
      />
    </Card>
  );
}
