import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getExamLabel } from '@/components/exam/exam-labels';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useWordExport } from '@/hooks/import-export/use-word-export';
import { useSetting } from '@/hooks/use-setting';

import { ExerciseRows } from './exercise-rows';
import { ReminderRows } from './reminder-rows';

export function StudySection(): ReactElement {
  const [exam] = useSetting('selectedExam');
  const [dailyMinutes] = useSetting('dailyMinutes');
  const exportWords = useWordExport();

  return (
    <Section title="Study">
      <ListRow
        title="Study plan"
        subtitle={`${getExamLabel(exam)} · ${dailyMinutes} minutes a day`}
        icon="calendar-outline"
        onPress={() => router.push('/plan')}
      />
      <ExerciseRows />
      <ReminderRows />
      <ListRow
        title="Import a word list"
        icon="download-outline"
        onPress={() => router.push('/import')}
      />
      <ListRow
        title="Export my words"
        subtitle="Words, lists, marks and notes, as a CSV file"
        icon="share-outline"
        onPress={exportWords}
      />
    </Section>
  );
}
