import type { ReactElement } from 'react';

import { OFFLINE_MESSAGE } from '@/hooks/failure-messages';
import { useIsOnline } from '@/hooks/use-is-online';

import { Notice } from './notice';

export function OfflineNotice(): ReactElement | null {
  return useIsOnline() ? null : <Notice icon="cloud-offline" message={OFFLINE_MESSAGE} />;
}
