import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { openWord } from '@/hooks/navigation';
import { useCatalog } from '@/hooks/use-catalog';
import { findTermWord, formatTermNote, type TermNote } from '@/shared/questions/answer-feedback';

const ICONS = {
  correct: { name: 'checkmark', color: 'successText' },
  incorrect: { name: 'close', color: 'dangerText' },
  unchosen: { name: 'remove', color: 'mutedText' },
  tested: { name: 'book-outline', color: 'mutedText' },
} as const;

interface TermRowProps extends Omit<TermNote, 'status'> {
  status: keyof typeof ICONS;
}

/** A term and its note. It opens the term's entry, if there is one. */
export function TermRow({ term, note, wordId, status }: TermRowProps): ReactElement {
  const word = findTermWord(useCatalog(), { term, wordId });

  function renderContent(isPressed: boolean): ReactElement {
    return (
      <Row opacity={isPressed ? 0.6 : 1} paddingVertical="$xxs">
        <Icon {...ICONS[status]} />
        <Text flex={1}>
          <Text fontFamily="$heavy">{note ? `${term}: ` : term}</Text>
          {note}
        </Text>
        {word && <Icon name="chevron-forward" size={16} />}
      </Row>
    );
  }

  if (!word) return renderContent(false);
  return (
    <Touchable
      aria-label={`Open ${formatTermNote({ term, note })}`}
      onPress={() => openWord(word.id)}
    >
      {renderContent}
    </Touchable>
  );
}
