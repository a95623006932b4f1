import type { ReactElement } from 'react';

import { OFFLINE_MESSAGE } from '@/hooks/failure-messages';
import { useIsOnline } from '@/hooks/use-is-online';

import { NoticeLine } from './notice';

export function OfflineNotice(): ReactElement | null {
  if (useIsOnline()) return null;
  return <NoticeLine icon="cloud-offline" color="mutedText" message={OFFLINE_MESSAGE} />;
}
