import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { openWord } from '@/hooks/navigation';
import { useWordProgress } from '@/hooks/use-progress';
import { useServices } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';
import { useWordDetails } from '@/hooks/words/use-word-details';
import { respellHeadword } from '@/shared/catalog/localize-word';
import type { Word } from '@/shared/catalog/word-schema';

import { BoldRanges } from './bold-ranges';
import { CardLink } from './card-link';
import { CardSection } from './card-section';

/** A confusable word that has its own entry opens it. */
export function ConfusableList({ word }: { word: Word }): ReactElement | null {
  const { catalog } = useServices();
  const [accent] = useSetting('accent');
  const { confusables } = useWordDetails(word);
  if (!confusables) return null;

  return (
    <CardSection title="Don't confuse">
      {confusables.map(({ word: term, distinction }) => {
        const entry = catalog.findWord(term);
        const text = respellHeadword(distinction, word, accent);
        return entry && entry.id !== word.id ? (
          <DistinctionLink key={term} term={term} text={text} entry={entry} />
        ) : (
          <Distinction key={term} term={term} text={text} />
        );
      })}
    </CardSection>
  );
}

interface DistinctionProps {
  term: string;
  /** Starts with `term`. */
  text: string;
}

function Distinction({ term, text }: DistinctionProps): ReactElement {
  return <BoldRanges text={text} ranges={[{ start: 0, end: term.length }]} />;
}

/** `text` defines `term`, so a locked `entry` shows only `term`. */
function DistinctionLink({ term, text, entry }: DistinctionProps & { entry: Word }): ReactElement {
  const { isLocked } = useWordProgress(entry);
  return (
    <CardLink label={isLocked ? `${term}, locked` : text} onPress={() => openWord(entry.id)}>
      {(isPressed) => (
        <Row justifyContent="space-between" y={isPressed ? 2 : 0}>
          <Distinction term={term} text={isLocked ? term : text} />
          <Icon name={isLocked ? 'lock-closed' : 'chevron-forward'} size={16} />
        </Row>
      )}
    </CardLink>
  );
}
