import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { useSetting } from '@/hooks/use-setting';

import { EXAM_SELECTIONS, getExamDescription, getExamLabel } from './exam-labels';

export function ExamList({ onSelected }: { onSelected: () => void }): ReactElement {
  const [selectedExam, setSelectedExam] = useSetting('selectedExam');
  return (
    <Column role="radiogroup" aria-label="Exam" gap="$sm">
      {EXAM_SELECTIONS.map((exam) => (
        <ListRow
          key={getExamLabel(exam)}
          role="radio"
          aria-checked={exam === selectedExam}
          title={getExamLabel(exam)}
          subtitle={getExamDescription(exam)}
          accessory={
            <Icon
              name={exam === selectedExam ? 'checkmark-circle' : 'ellipse-outline'}
              color={exam === selectedExam ? 'linkText' : 'mutedText'}
              size={26}
            />
          }
          onPress={() => {
            setSelectedExam(exam);
            onSelected();
          }}
        />
      ))}
    </Column>
  );
}
