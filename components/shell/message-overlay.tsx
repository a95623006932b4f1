import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { HEADER_HEIGHT } from '@/components/ui/header';
import { Column, ContentColumn } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/hooks/use-runtime';

import { StorageWarnings } from './storage-warnings';

const MIN_TOAST_DURATION_MS = 3000;
const TOAST_DURATION_PER_CHARACTER_MS = 70;

/** Storage warnings and the toast. They sit below the header, where no keyboard or sheet covers them. */
export function MessageOverlay(): ReactElement {
  const { overlay } = useRuntime();
  const toast = useStore(overlay, (state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const readingTimeMs = toast.message.length * TOAST_DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(overlay.hideToast, Math.max(MIN_TOAST_DURATION_MS, readingTimeMs));
    return () => clearTimeout(timer);
  }, [toast, overlay]);

  return (
    <Column
      left={0}
      pointerEvents="box-none"
      position="absolute"
      right={0}
      top={insets.top + HEADER_HEIGHT}
    >
      <ContentColumn gap="$sm" padding="$md" pointerEvents="box-none">
        <StorageWarnings />
        {toast && (
          <Column pointerEvents="none">
            <Notice isFloating message={toast.message} />
          </Column>
        )}
      </ContentColumn>
    </Column>
  );
}
