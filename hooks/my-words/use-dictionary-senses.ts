import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-runtime';
import type { DictionarySense } from '@/shared/dictionary/dictionary-entry';

/** Returns the dictionary's senses of `term`, which are empty until the look-up ends. */
export function useDictionarySenses(term: string): DictionarySense[] {
  const { dictionary, logger } = useServices();
  const [result, setResult] = useState<{ term: string; senses: DictionarySense[] }>();

  useEffect(() => {
    if (term === '') return;
    let isCurrent = true;
    dictionary.lookUpTerms([term]).then(
      (entries) => isCurrent && setResult({ term, senses: entries.get(term)?.senses ?? [] }),
      (error: unknown) => logger.logError('Dictionary.lookUpTerms failed', error),
    );
    return () => {
      isCurrent = false;
    };
  }, [dictionary, logger, term]);

  return result?.term === term ? result.senses : [];
}
