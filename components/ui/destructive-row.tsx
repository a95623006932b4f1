import { useState, type ReactElement } from 'react';

import { ConfirmationSheet, type Confirmation } from './confirmation-sheet';
import type { IconName } from './icon';
import { ListRow } from './list-row';

interface DestructiveRowProps {
  title: string;
  icon: IconName;
  confirmation: Confirmation;
}

/** A row whose action runs only after confirmation. */
export function DestructiveRow({ title, icon, confirmation }: DestructiveRowProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow title={title} icon={icon} isDestructive onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmationSheet {...confirmation} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
