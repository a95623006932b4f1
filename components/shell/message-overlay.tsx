import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { HEADER_HEIGHT } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/hooks/use-runtime';
import { useStorageStatus } from '@/hooks/use-storage-status';

const MIN_TOAST_DURATION_MS = 3000;
const TOAST_DURATION_PER_CHARACTER_MS = 70;

/** Storage warnings and the toast. They sit below the header, where no keyboard or sheet covers them. */
export function MessageOverlay(): ReactElement {
  const { overlay } = useRuntime();
  const toast = useStore(overlay, (state) => state.toast);
  const storageStatus = useStorageStatus();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const readingTimeMs = toast.message.length * TOAST_DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(overlay.hideToast, Math.max(MIN_TOAST_DURATION_MS, readingTimeMs));
    return () => clearTimeout(timer);
  }, [toast, overlay]);

  return (
    <Column
      gap="$sm"
      left={0}
      padding="$md"
      pointerEvents={storageStatus.hasReadFailure ? 'box-none' : 'none'}
      position="absolute"
      right={0}
      top={insets.top + HEADER_HEIGHT}
    >
      {storageStatus.hasReadFailure && (
        <Notice
          isFloating
          icon="warning"
          message="Some data saved on this phone couldn't be read. Everything else is safe."
        >
          <Button label="OK" size="small" onPress={storageStatus.dismissReadFailure} />
        </Notice>
      )}
      {storageStatus.hasWriteFailure && (
        <Notice
          isFloating
          icon="warning"
          message="Your latest changes aren't saved yet. Free up some space on this phone, and Wordlark will save them."
        />
      )}
      {toast && <Notice isFloating message={toast.message} />}
    </Column>
  );
}
