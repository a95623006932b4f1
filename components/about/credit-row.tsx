import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

interface CreditRowProps {
  name: string;
  usage: string;
  notice: string;
}

export function CreditRow({ name, usage, notice }: CreditRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow title={name} subtitle={usage} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          <Text variant="caption">{notice}</Text>
        </Sheet>
      )}
    </>
  );
}
