import { useState, type ReactElement } from 'react';

import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useStartPractice } from '@/hooks/quiz/use-start-practice';
import { useSetting } from '@/hooks/use-setting';
import { PRACTICE_MODES, type PracticeMode } from '@/shared/quiz/practice-session';
import type { QuizSetup } from '@/stores/quiz/quiz-store';

import { PracticeSheet } from './practice-sheet';
import { getNoVocabularySectionNote, MODE_LABELS, UNOFFICIAL_NOTE } from './quiz-text';

const MODE_ROWS: Record<PracticeMode, { subtitle: string; icon: IconName }> = {
  exam: { subtitle: "Your exam's formats, explained", icon: 'school-outline' },
  drill: { subtitle: 'Meanings, spelling and listening', icon: 'barbell-outline' },
  timed: { subtitle: "At the exam's pace", icon: 'timer-outline' },
};

export function PracticeSection({ setup }: { setup: QuizSetup }): ReactElement {
  const startPractice = useStartPractice();
  const [selectedExam] = useSetting('selectedExam');
  const [openMode, setOpenMode] = useState<PracticeMode>();

  return (
    <Section title="Practice, even offline">
      {PRACTICE_MODES.map((mode) => (
        <ListRow
          key={mode}
          title={MODE_LABELS[mode]}
          {...MODE_ROWS[mode]}
          onPress={() => setOpenMode(mode)}
        />
      ))}
      <Text variant="caption">
        {UNOFFICIAL_NOTE} {getNoVocabularySectionNote(selectedExam)}
      </Text>
      {openMode && (
        <PracticeSheet
          setup={{ ...setup, mode: openMode }}
          onStart={(format) => {
            setOpenMode(undefined);
            startPractice({ ...setup, mode: openMode, format });
          }}
          onClose={() => setOpenMode(undefined)}
        />
      )}
    </Section>
  );
}
