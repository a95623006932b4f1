import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';

import { IconButton } from './icon-button';

export function BackButton(): ReactElement {
  return <IconButton label="Back" icon="chevron-back" onPress={navigateBack} />;
}
