import type { ReactElement } from 'react';

import { Card } from './layout';
import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function SwitchRow({ isChecked, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      accessory={
        <Card
          alignItems={isChecked ? 'flex-end' : 'flex-start'}
          backgroundColor={isChecked ? '$success' : '$tint'}
          borderRadius="$round"
          padding={2}
          width={52}
        >
          <Card borderRadius="$round" height={24} padding={0} width={24} />
        </Card>
      }
    />
  );
}
