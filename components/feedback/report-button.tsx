import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';

import { ReportSheet, type Report } from './report-sheet';

/** Lets the learner report wrong or offensive content as feedback. */
export function ReportButton(report: Report): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        label={`Report ${report.subject}`}
        icon="flag-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReportSheet {...report} onClose={() => setIsOpen(false)} />}
    </>
  );
}
