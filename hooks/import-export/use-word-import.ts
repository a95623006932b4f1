import { useState } from 'react';

import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/hooks/use-runtime';
import { ImportError } from '@/shared/import-export/import-error';
import { matchWordList, type WordListMatch } from '@/shared/import-export/match-word-list';
import { readListFile } from '@/shared/import-export/read-list-file';

interface WordImport {
  result: WordListMatch | ImportError | null;
  isReading: boolean;
  matchPickedFile: () => void;
  matchText: (text: string) => void;
  clearResult: () => void;
}

export function useWordImport(): WordImport {
  const { catalog, files } = useServices();
  const [result, setResult] = useState<WordImport['result']>(null);

  async function readPickedFile(): Promise<string | null> {
    const file = await files.pickFile();
    return file && readListFile(file);
  }

  const { runAction, pending } = useAsyncAction(
    "Couldn't read the list.",
    (readText: () => Promise<string | null>) =>
      readText()
        .then((text) => setResult(text === null ? null : matchWordList(catalog, text)))
        .catch((error: unknown) => {
          if (!(error instanceof ImportError)) throw error;
          setResult(error);
        }),
  );

  return {
    result,
    isReading: pending !== null,
    matchPickedFile: () => runAction(readPickedFile),
    matchText: (text) => runAction(() => Promise.resolve(text)),
    clearResult: () => setResult(null),
  };
}
