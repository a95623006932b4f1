import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { getQuizHref } from '@/hooks/navigation';
import { useQuizzes } from '@/hooks/quiz/use-quizzes';
import { useStartPractice } from '@/hooks/quiz/use-start-practice';
import { useSetting } from '@/hooks/use-setting';
import type { RecordFilter } from '@/services/storage/record-queries';
import { toLocalDate, type LocalDate } from '@/shared/time/local-date';

const TITLE = "Today's timed set";
const RECENT_QUIZ_FILTER: RecordFilter = { type: 'latest', count: 10 };

/** Starts a timed set, or opens the one that was started today. */
export function TimedSetRow({ today }: { today: LocalDate }): ReactElement {
  const startPractice = useStartPractice();
  const [exam] = useSetting('selectedExam');
  const [questionCount] = useSetting('defaultQuizCount');
  const timedSet = useQuizzes(RECENT_QUIZ_FILTER).quizzes.find(
    ({ mode, createdAt }) => mode === 'timed' && toLocalDate(Date.parse(createdAt)) === today,
  );

  if (!timedSet)
    return (
      <ListRow
        title={TITLE}
        subtitle="Rehearse at the exam's pace"
        icon="timer-outline"
        onPress={() => startPractice({ mode: 'timed', exam, filter: 'all', questionCount })}
      />
    );
  return (
    <ListRow
      title={TITLE}
      subtitle={timedSet.completedAt ? 'Done. See your results' : 'Continue where you left off'}
      icon={timedSet.completedAt ? 'checkmark-circle-outline' : 'timer-outline'}
      onPress={() => router.push(getQuizHref(timedSet.id))}
    />
  );
}
