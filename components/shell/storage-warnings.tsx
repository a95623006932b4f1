import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { useStorageStatus } from '@/hooks/use-storage-status';

export function StorageWarnings(): ReactElement {
  const { hasReadFailure, hasWriteFailure, dismissReadFailure } = useStorageStatus();
  return (
    <>
      {hasReadFailure && (
        <Warning
          message="Some data saved on this phone couldn't be read. Everything else is safe."
          onDismiss={dismissReadFailure}
        />
      )}
      {hasWriteFailure && <WriteFailureWarning />}
    </>
  );
}

/** Unmounts when a write succeeds, so the next failure is shown again. */
function WriteFailureWarning(): ReactElement | null {
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <Warning
      message="Your latest changes aren't saved yet. Free up some space on this phone, and Wordlark will save them."
      onDismiss={() => setIsDismissed(true)}
    />
  );
}

function Warning({ message, onDismiss }: { message: string; onDismiss: () => void }): ReactElement {
  return (
    <Notice isFloating icon="warning" message={message}>
      <Button label="OK" size="small" maxFontScale={LIMITED_FONT_SCALE} onPress={onDismiss} />
    </Notice>
  );
}
