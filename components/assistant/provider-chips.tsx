import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/chip-group';
import { ASSISTANT_NAMES, PROVIDERS, type Provider } from '@/shared/assistant/providers';

interface ProviderChipsProps {
  value: Provider;
  onChange: (provider: Provider) => void;
  maxFontScale?: number;
}

export function ProviderChips(props: ProviderChipsProps): ReactElement {
  return (
    <ChipGroup
      label="Assistant"
      options={PROVIDERS}
      getOptionLabel={(provider) => ASSISTANT_NAMES[provider]}
      {...props}
    />
  );
}
