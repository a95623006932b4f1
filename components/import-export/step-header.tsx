import type { ReactElement } from 'react';
import { useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { useBackButton } from '@/hooks/use-back-button';

interface StepHeaderProps {
  title: string;
  /** If true, going back asks first. */
  hasEdits: boolean;
  onBack: () => void;
}

/** The header of a step within the import screen. Back returns to the step before. */
export function StepHeader({ title, hasEdits, onBack }: StepHeaderProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const requestBack = (): void => (hasEdits ? setIsConfirming(true) : onBack());
  useBackButton(requestBack);

  return (
    <>
      <Header
        title={title}
        left={<IconButton label="Back" icon="chevron-back" onPress={requestBack} />}
      />
      {isConfirming && (
        <ConfirmationSheet
          title="Discard your edits?"
          message="They haven't been saved."
          confirmLabel="Discard"
          onConfirm={onBack}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
