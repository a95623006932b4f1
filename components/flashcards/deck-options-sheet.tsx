import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { FilterChips } from '@/components/words/search/filter-chips';
import { OtherExamsNote } from '@/components/words/search/other-exams-note';
import { useOtherExamWords } from '@/hooks/words/use-other-exam-words';
import { DECK_ORDERS, type DeckOptions, type DeckOrder } from '@/shared/flashcards/deck';
import type { FlashcardStore } from '@/stores/flashcards/flashcard-store';

const MAX_COLUMN_COUNT = 4;

const ORDER_LABELS: Record<DeckOrder, string> = {
  importance: 'Most important first',
  alphabetical: 'A–Z',
  shuffled: 'Shuffled',
};

export interface DeckOptionsSheetProps {
  deck: FlashcardStore;
  onChange: (changes: Partial<DeckOptions>) => void;
  onClose: () => void;
}

export function DeckOptionsSheet({ deck, onChange, onClose }: DeckOptionsSheetProps): ReactElement {
  const query = useStore(deck, (state) => state.query);
  const otherExamWords = useOtherExamWords(query);

  function restartDeck(): void {
    deck.restartDeck();
    onClose();
  }

  return (
    <Sheet title="Deck options" onClose={onClose}>
      <Section title="Words">
        <FilterChips
          value={query.filter}
          maxColumnCount={MAX_COLUMN_COUNT}
          onChange={(filter) => onChange({ filter })}
        />
        <OtherExamsNote words={otherExamWords} />
      </Section>
      <Section title="Order">
        <ChipGroup
          label="Order"
          options={DECK_ORDERS}
          value={query.order}
          getOptionLabel={(order) => ORDER_LABELS[order]}
          maxColumnCount={MAX_COLUMN_COUNT}
          onChange={(order) => onChange({ order })}
        />
      </Section>
      <Text variant="caption">A change starts a new deck. Your marks stay.</Text>
      <Row flexWrap="wrap">
        <Button label="Start over" tone="neutral" isFlexible onPress={restartDeck} />
        <Button label="Done" isFlexible onPress={onClose} />
      </Row>
    </Sheet>
  );
}
