import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useOpenLookUp } from '@/hooks/dictionary/use-open-look-up';
import { openWord } from '@/hooks/navigation';
import { useCatalog } from '@/hooks/use-catalog';
import { isWordOrPhrase } from '@/shared/dictionary/text-terms';
import { findTermWord, formatTermNote, type TermNote } from '@/shared/questions/answer-feedback';

export const STATUS_ICONS = {
  correct: { name: 'checkmark', color: 'successText' },
  incorrect: { name: 'close', color: 'dangerText' },
  unanswered: { name: 'remove', color: 'mutedText' },
  unchosen: { name: 'remove', color: 'mutedText' },
  tested: { name: 'book-outline', color: 'mutedText' },
} as const;

interface TermRowProps extends Omit<TermNote, 'status'> {
  status: keyof typeof STATUS_ICONS;
}

/** A term and its note. It opens the term's entry, or else looks it up, unless it is a whole definition. */
export function TermRow({ term, note, wordId, status }: TermRowProps): ReactElement {
  const word = findTermWord(useCatalog(), { term, wordId });
  const openLookUp = useOpenLookUp();
  const isPressable = word !== undefined || isWordOrPhrase(term);

  function renderContent(isPressed: boolean): ReactElement {
    return (
      <Row opacity={isPressed ? 0.6 : 1} paddingVertical="$xxs">
        <Icon {...STATUS_ICONS[status]} />
        <Text flex={1}>
          <Text fontFamily="$heavy">{note ? `${term}: ` : term}</Text>
          {note}
        </Text>
        {isPressable && <Icon name={word ? 'chevron-forward' : 'search'} size={16} />}
      </Row>
    );
  }

  if (!isPressable) return renderContent(false);
  return (
    <Touchable
      aria-label={`${word ? 'Open' : 'Look up'} ${formatTermNote({ term, note })}`}
      onPress={() => (word ? openWord(word.id) : openLookUp(term))}
    >
      {renderContent}
    </Touchable>
  );
}
