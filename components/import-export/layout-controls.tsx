import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import type { ImportOptions } from '@/shared/import-export/import-source';
import { listLayoutMenus, type LayoutMenu } from '@/shared/import-export/layout-menus';
import type { AppliedOptions } from '@/shared/import-export/read-source';

interface LayoutControlsProps {
  appliedOptions: AppliedOptions;
  options: ImportOptions;
  hasEdits: boolean;
  onChange: (options: ImportOptions) => void;
}

export function LayoutControls({
  appliedOptions,
  options,
  hasEdits,
  onChange,
}: LayoutControlsProps): ReactElement {
  const [openMenu, setOpenMenu] = useState<LayoutMenu | null>(null);

  return (
    <Row flexWrap="wrap" rowGap={0}>
      {listLayoutMenus(appliedOptions, options).map((menu) => (
        <Chip
          key={menu.name}
          label={`${menu.name}: ${menu.valueLabel}`}
          icon="chevron-down"
          onPress={() => setOpenMenu(menu)}
        />
      ))}
      {openMenu && (
        <Sheet title={openMenu.name} onClose={() => setOpenMenu(null)}>
          {hasEdits && (
            <Notice icon="warning" message="Changing this undoes your edits to the list." />
          )}
          <Column role="radiogroup" aria-label={openMenu.name} gap="$sm">
            {openMenu.choices.map((choice) => (
              <ListRow
                key={choice.label}
                role="radio"
                aria-checked={choice.isSelected}
                title={choice.label}
                subtitle={choice.example}
                accessory={
                  <Icon name={choice.isSelected ? 'radio-button-on' : 'radio-button-off'} />
                }
                onPress={() => {
                  setOpenMenu(null);
                  if (!choice.isSelected) onChange(choice.options);
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </Row>
  );
}
