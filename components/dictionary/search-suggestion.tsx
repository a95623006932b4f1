import type { ReactElement } from 'react';

import { Section } from '@/components/ui/section';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { WordRow } from '@/components/words/list/word-row';
import { useTermResult } from '@/hooks/dictionary/use-term-result';
import { openWord } from '@/hooks/navigation';
import type { Word } from '@/shared/catalog/word-schema';

import { AddTermButton } from './add-term-button';
import { DictionaryCard } from './dictionary-card';
import { DictionaryFailure } from './dictionary-failure';
import { WordCard } from './word-card';

interface SearchSuggestionProps {
  term: string;
  /** The words that the screen already offers. */
  listedWords: readonly Word[];
}

/** What a search without matches resolves to: a word, a dictionary entry or the nearest spelling. */
export function SearchSuggestion({
  term,
  listedWords,
}: SearchSuggestionProps): ReactElement | null {
  const result = useTermResult(term);

  switch (result.type) {
    case 'loading':
      return <Spinner label="Looking up" />;
    case 'failed':
      return <DictionaryFailure onRetry={result.retryLookUp} />;
    case 'word':
      return listedWords.includes(result.word) ? null : (
        <WordCard
          word={result.word}
          term={term}
          sentence=""
          onOpen={() => openWord(result.word.id)}
        />
      );
    case 'dictionary':
      return (
        <Section title="From the dictionary">
          <DictionaryCard entry={result.entry} />
        </Section>
      );
    case 'unknown':
      return listedWords.length > 0 ? null : (
        <>
          <Text color="$mutedText">{`No word here starts with “${term}”.`}</Text>
          {result.nearestWord && (
            <Section title="Did you mean">
              <WordRow word={result.nearestWord} />
            </Section>
          )}
          <AddTermButton term={term} />
        </>
      );
  }
}
