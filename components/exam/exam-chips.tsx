import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/chip-group';
import { useSetting } from '@/hooks/use-setting';

import { EXAM_SELECTIONS, getExamLabel } from './exam-labels';

interface ExamChipsProps {
  isScrollable?: boolean;
  maxColumnCount?: number;
}

export function ExamChips(props: ExamChipsProps): ReactElement {
  const [selectedExam, setSelectedExam] = useSetting('selectedExam');
  return (
    <ChipGroup
      label="Exam"
      options={EXAM_SELECTIONS}
      value={selectedExam}
      getOptionLabel={getExamLabel}
      onChange={setSelectedExam}
      {...props}
    />
  );
}
