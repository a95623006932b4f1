import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useTermResult } from '@/hooks/dictionary/use-term-result';
import { openWord } from '@/hooks/navigation';
import type { TermInContext } from '@/shared/dictionary/text-terms';

import { AddTermButton } from './add-term-button';
import { DictionaryCard } from './dictionary-card';
import { DictionaryFailure } from './dictionary-failure';
import { WordCard } from './word-card';

interface LookUpSheetProps extends TermInContext {
  onClose: () => void;
}

export function LookUpSheet({ term, sentence, onClose }: LookUpSheetProps): ReactElement {
  const result = useTermResult(term);

  function openEntry(wordId: string): void {
    onClose();
    openWord(wordId);
  }

  return (
    <Sheet title="Look up" onClose={onClose}>
      {result.type === 'loading' && <Spinner label="Looking up" />}
      {result.type === 'failed' && <DictionaryFailure onRetry={result.retryLookUp} />}
      {result.type === 'word' && (
        <WordCard
          word={result.word}
          term={term}
          sentence={sentence}
          onOpen={() => openEntry(result.word.id)}
        />
      )}
      {result.type === 'dictionary' && <DictionaryCard entry={result.entry} sentence={sentence} />}
      {result.type === 'unknown' && (
        <>
          <Text>{`The dictionary has no entry for “${term}”.`}</Text>
          <AddTermButton term={term} sentence={sentence} onNavigate={onClose} />
        </>
      )}
      {sentence !== '' && <Text variant="caption">{`Seen in: ${sentence}`}</Text>}
    </Sheet>
  );
}
