import type { ReactElement } from 'react';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: Confirmation & { onClose: () => void }): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      <Button
        label={confirmLabel}
        tone="danger"
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button label="Cancel" tone="neutral" onPress={onClose} />
    </Sheet>
  );
}
