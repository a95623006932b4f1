import type { ImportPreview } from './import-preview';

export interface ImportSummary {
  matchedWordIds: string[];
  unmatchedTerms: string[];
  entries: { term: string; wordId?: string; meaning?: string }[];
}

/** Returns the output of `npm run import:preview`. */
export function summarizePreview({ items }: ImportPreview): ImportSummary {
  const entries = items.map((item) => ({
    term: item.entry.term,
    wordId: item.status === 'matched' ? item.wordId : undefined,
    meaning: item.entry.meaning || undefined,
  }));
  return {
    matchedWordIds: [...new Set(entries.flatMap(({ wordId }) => wordId ?? []))],
    unmatchedTerms: entries.filter(({ wordId }) => !wordId).map(({ term }) => term),
    entries,
  };
}
