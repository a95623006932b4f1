import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { BackButton } from '@/components/ui/back-button';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useGroupDeck } from '@/hooks/flashcards/use-group-deck';
import { useGroupParams } from '@/hooks/words/use-group-params';
import type { ExamSelection } from '@/shared/catalog/exams';
import type { WordGroup } from '@/shared/words/word-group';

import { DeckOptionsButton } from './deck-options-button';
import { FlashcardDeck } from './flashcard-deck';
import { UndoSwipeButton } from './undo-swipe-button';

export function GroupFlashcardsScreen(): ReactElement {
  const { group, exam } = useGroupParams();
  return group ? <GroupFlashcards group={group} exam={exam} /> : <NotFoundScreen subject="group" />;
}

function GroupFlashcards({ group, exam }: { group: WordGroup; exam: ExamSelection }): ReactElement {
  const deck = useGroupDeck(group.key, exam);

  return (
    <Screen>
      <Header
        title="Flashcards"
        left={<BackButton />}
        right={
          <>
            <UndoSwipeButton deck={deck} />
            <DeckOptionsButton deck={deck} onChange={deck.startDeck} />
          </>
        }
      />
      <FlashcardDeck
        deck={deck}
        title={group.title}
        onClearFilters={() => deck.startDeck({ filter: 'all' })}
      />
    </Screen>
  );
}
