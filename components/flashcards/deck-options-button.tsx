import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';

import { DeckOptionsSheet, type DeckOptionsSheetProps } from './deck-options-sheet';

export function DeckOptionsButton(props: Omit<DeckOptionsSheetProps, 'onClose'>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton label="Deck options" icon="options-outline" onPress={() => setIsOpen(true)} />
      {isOpen && <DeckOptionsSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
