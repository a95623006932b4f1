import { useEffect, useState } from 'react';

import { useCatalog } from '@/hooks/use-catalog';
import { useServices } from '@/hooks/use-runtime';
import { resolveTerm } from '@/shared/catalog/resolve-term';
import type { DictionaryEntry } from '@/shared/dictionary/dictionary-entry';
import { createTermResult, type TermResult } from '@/shared/dictionary/term-result';

type TermResultState =
  TermResult | { type: 'loading' } | { type: 'failed'; retryLookUp: () => void };

interface DictionaryResponse {
  term: string;
  entry?: DictionaryEntry;
  hasFailed?: boolean;
}

/** Resolves `term` in the learner's words, and opens the dictionary only if that finds nothing. */
export function useTermResult(term: string): TermResultState {
  const { dictionary, logger } = useServices();
  const catalog = useCatalog();
  const [response, setResponse] = useState<DictionaryResponse>();
  const word = resolveTerm(catalog, term);
  const isLoading = !word && response?.term !== term;

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    dictionary.lookUpTerms([term]).then(
      (entries) => {
        if (isCurrent) setResponse({ term, entry: entries.get(term) });
      },
      (error: unknown) => {
        logger.logError('The dictionary could not be read', error);
        if (isCurrent) setResponse({ term, hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [dictionary, logger, term, isLoading]);

  if (word) return { type: 'word', word };
  if (isLoading) return { type: 'loading' };
  if (response?.hasFailed) return { type: 'failed', retryLookUp: () => setResponse(undefined) };
  return createTermResult(catalog, term, response?.entry);
}
