import type { ReactElement } from 'react';

import { Section } from '@/components/ui/section';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { WordRow } from '@/components/word-list/word-row';
import { useTermResult } from '@/hooks/look-up/use-term-result';
import type { Word } from '@/shared/catalog/word-schema';
import { formatSourceForm } from '@/shared/dictionary/term-result';

import { AddTermButton } from './add-term-button';
import { DictionaryCard, DictionaryFailure } from './dictionary-card';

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
        <Section title={result.word.isCustom ? 'In my words' : 'In Wordlark'}>
          <WordRow word={result.word} detail={formatSourceForm(result.word, term)} />
        </Section>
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
