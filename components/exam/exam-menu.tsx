import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { useSetting } from '@/hooks/use-setting';

import { getExamLabel } from './exam-labels';
import { ExamList } from './exam-list';

/** A header control that shows the selected exam and opens a sheet to change it. */
export function ExamMenu(): ReactElement {
  const [selectedExam] = useSetting('selectedExam');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <Chip
        label={getExamLabel(selectedExam)}
        accessibleName={`Exam: ${getExamLabel(selectedExam)}`}
        icon="chevron-down"
        maxFontScale={LIMITED_FONT_SCALE}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Your exam" onClose={closeSheet}>
          <ExamList onSelected={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
