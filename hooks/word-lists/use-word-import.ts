import { useState } from 'react';

import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/hooks/use-runtime';
import { ImportError } from '@/shared/word-lists/import-error';
import { matchWordList, type WordListMatch } from '@/shared/word-lists/match-word-list';
import { readListFile } from '@/shared/word-lists/read-list-file';

interface WordImport {
  result: WordListMatch | ImportError | null;
  isReading: boolean;
  /** Matches `pastedText`, or with `null` a file that the learner picks. */
  matchList: (pastedText: string | null) => void;
  clearResult: () => void;
}

export function useWordImport(): WordImport {
  const { catalog, files } = useServices();
  const [result, setResult] = useState<WordImport['result']>(null);

  async function readAndMatch(pastedText: string | null): Promise<WordListMatch | null> {
    if (pastedText !== null) return matchWordList(catalog, pastedText);
    const file = await files.pickFile();
    return file && matchWordList(catalog, await readListFile(file));
  }

  const { runAction, pending } = useAsyncAction(
    "Couldn't read the list.",
    (pastedText: string | null) =>
      readAndMatch(pastedText).then(setResult, (error: unknown) => {
        if (!(error instanceof ImportError)) throw error;
        setResult(error);
      }),
  );

  return {
    result,
    isReading: pending !== null,
    matchList: runAction,
    clearResult: () => setResult(null),
  };
}
