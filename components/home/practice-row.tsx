import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { useStartPractice } from '@/hooks/quiz/use-start-practice';
import { useSetting } from '@/hooks/use-setting';

export function PracticeRow(): ReactElement {
  const startPractice = useStartPractice();
  const [exam] = useSetting('selectedExam');
  const [questionCount] = useSetting('defaultQuizCount');
  return (
    <ListRow
      title="Practice"
      subtitle={`${questionCount} exam-style questions, even offline`}
      icon="barbell-outline"
      onPress={() => startPractice({ mode: 'exam', exam, filter: 'all', questionCount })}
    />
  );
}
