import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/chip-group';
import { Card } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useSetting } from '@/hooks/use-setting';
import type { SettingsFields } from '@/shared/settings/settings';

interface SettingChipsProps<Field extends keyof SettingsFields> {
  field: Field;
  title: string;
  hint?: string;
  options: readonly SettingsFields[Field][];
  getOptionLabel: (option: SettingsFields[Field]) => string;
}

/** A card that edits one setting. */
export function SettingChips<Field extends keyof SettingsFields>({
  field,
  title,
  hint,
  options,
  getOptionLabel,
}: SettingChipsProps<Field>): ReactElement {
  const [value, setValue] = useSetting(field);
  return (
    <Card gap="$xxs" paddingVertical="$md">
      <Text variant="label">{title}</Text>
      {hint ? <Text variant="caption">{hint}</Text> : null}
      <ChipGroup
        label={title}
        options={options}
        value={value}
        getOptionLabel={getOptionLabel}
        maxColumnCount={options.length}
        onChange={setValue}
      />
    </Card>
  );
}
