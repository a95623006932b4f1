import type { Catalog } from '@/shared/catalog/catalog';
import type { Word } from '@/shared/catalog/word-schema';
import type { DictionaryEntry } from '@/shared/dictionary/dictionary-entry';
import {
  MAX_HEADWORD_LENGTH,
  MAX_MEANING_LENGTH,
  MAX_SENTENCE_LENGTH,
  toCustomWordId,
  type CustomEntry,
} from '@/shared/my-words/custom-word';
import { shortenText } from '@/shared/text/shorten-text';

import type { ImportEntry } from './import-entry';
import { createProblemFinder, type ImportProblem } from './import-problem';
import { matchTerm } from './match-term';

type ImportMatch =
  /** `word` is in the catalog, or is already one of the learner's. */
  | { status: 'matched'; wordId: string; word: Word }
  | { status: 'custom'; wordId: string; customEntry: CustomEntry }
  | { status: 'toCheck'; problem: ImportProblem };

export interface ImportCandidate {
  id: string;
  entry: ImportEntry;
  /** True once the learner has accepted or edited the entry. */
  isConfirmed?: boolean;
}

export type ImportItem = ImportCandidate & ImportMatch;

export interface MatchContext {
  catalog: Catalog;
  lookUpTerms: (terms: readonly string[]) => Promise<Map<string, DictionaryEntry>>;
}

function findExistingWord(
  catalog: Catalog,
  { term, exportedState }: ImportEntry,
): Word | undefined {
  if (term.length > MAX_HEADWORD_LENGTH) return undefined;
  // A learner's own "abated" must not come back as "abate".
  return exportedState?.isCustom ? catalog.getWord(toCustomWordId(term)) : matchTerm(catalog, term);
}

/** Takes the most common sense that has the entry's part of speech. */
function fillFromDictionary(
  entry: ImportEntry,
  { headword, senses }: DictionaryEntry,
): ImportEntry {
  const sense = senses.find(({ partOfSpeech }) => partOfSpeech === entry.partOfSpeech) ?? senses[0];
  return { ...entry, term: headword, meaning: sense.definition, partOfSpeech: sense.partOfSpeech };
}

function matchCustomWord(catalog: Catalog, entry: ImportEntry): ImportMatch {
  if (entry.term.length > MAX_HEADWORD_LENGTH)
    return { status: 'toCheck', problem: { type: 'term_too_long' } };
  const customEntry = {
    headword: shortenText(entry.term, MAX_HEADWORD_LENGTH).trim(),
    meaning: shortenText(entry.meaning, MAX_MEANING_LENGTH).trim(),
    partOfSpeech: entry.partOfSpeech,
    sentence: shortenText(entry.sentence, MAX_SENTENCE_LENGTH),
  };
  if (!customEntry.meaning) return { status: 'toCheck', problem: { type: 'no_meaning' } };

  // The dictionary can lead from an inflection to a word that the learner already has.
  const wordId = toCustomWordId(customEntry.headword);
  const word = catalog.getWord(wordId);
  return word ? { status: 'matched', wordId, word } : { status: 'custom', wordId, customEntry };
}

/** Classifies each entry as an existing word, a new custom word, or one for the learner to check. */
export async function matchEntries(
  candidates: ImportCandidate[],
  { catalog, lookUpTerms }: MatchContext,
): Promise<ImportItem[]> {
  const entries = candidates.map(({ entry }) => entry);
  const words = entries.map((entry) => findExistingWord(catalog, entry));
  const unmatchedTerms = entries.filter((_, index) => !words[index]).map(({ term }) => term);
  const dictionaryEntries = await lookUpTerms(
    unmatchedTerms.filter((term) => term.length <= MAX_HEADWORD_LENGTH),
  );
  const unknownTerms = new Set(unmatchedTerms.filter((term) => !dictionaryEntries.has(term)));
  const findProblem = createProblemFinder(catalog, entries, unknownTerms);

  function matchCandidate({ entry, isConfirmed }: ImportCandidate, word?: Word): ImportMatch {
    if (word) return { status: 'matched', wordId: word.id, word };
    const problem = isConfirmed || entry.exportedState ? undefined : findProblem(entry);
    if (problem) return { status: 'toCheck', problem };
    const dictionaryEntry = entry.meaning ? undefined : dictionaryEntries.get(entry.term);
    return matchCustomWord(
      catalog,
      dictionaryEntry ? fillFromDictionary(entry, dictionaryEntry) : entry,
    );
  }

  return candidates.map((candidate, index) => ({
    ...candidate,
    ...matchCandidate(candidate, words[index]),
  }));
}
