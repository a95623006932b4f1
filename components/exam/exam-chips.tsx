import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/chip-group';
import { useSetting } from '@/hooks/use-setting';

import { EXAM_SELECTIONS, getExamLabel } from './exam-labels';

export function ExamChips({ isScrollable }: { isScrollable?: boolean }): ReactElement {
  const [selectedExam, setSelectedExam] = useSetting('selectedExam');
  return (
    <ChipGroup
      label="Exam"
      options={EXAM_SELECTIONS}
      value={selectedExam}
      getOptionLabel={getExamLabel}
      isScrollable={isScrollable}
      onChange={setSelectedExam}
    />
  );
}
