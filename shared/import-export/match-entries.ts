import type { Catalog } from '@/shared/catalog/catalog';
import { toWordId } from '@/shared/catalog/word-id';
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
import { createProblemFinder, SINGLE_WORD, type ImportProblem } from './import-problem';
import { matchTerm, removeLeadingParticle } from './match-term';

type ImportMatch =
  /** `word` is in the catalog, or is already one of the learner's. */
  | { status: 'matched'; wordId: string; word: Word }
  /** `isUnknownWord`: the dictionary lacks the word, so it may be misspelled. */
  | { status: 'custom'; wordId: string; customEntry: CustomEntry; isUnknownWord: boolean }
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
  { term, exportedState, isKeptAsWritten }: ImportEntry,
): Word | undefined {
  if (term.length > MAX_HEADWORD_LENGTH) return undefined;
  // A learner's own "abated" must not come back as "abate".
  return isKeptAsWritten || exportedState?.isCustom
    ? catalog.getWord(toCustomWordId(term))
    : matchTerm(catalog, term);
}

/** True if the entry's meaning was written for another form than the headword of `word`. */
function definesOtherForm({ term, meaning, exportedState }: ImportEntry, word: Word): boolean {
  return meaning !== '' && !exportedState && !isSpellingOf(term, word);
}

function isSpellingOf(term: string, word: Pick<Word, 'headword' | 'spellingVariants'>): boolean {
  const spellingIds = [word.headword, ...(word.spellingVariants ?? [])].map(toWordId);
  return [term, removeLeadingParticle(term)].some((text) => spellingIds.includes(toWordId(text)));
}

/** True if `item` is added as another word than its term, such as `abate` for `abated`. */
export function isTermReplaced(item: ImportItem): boolean {
  if (item.status === 'toCheck') return false;
  return !isSpellingOf(item.entry.term, item.status === 'custom' ? item.customEntry : item.word);
}

/**
 * Returns the existing word of each of `entries`. A term with a meaning gets none if the dictionary
 * has it as a separate word: `customs` is not `custom`, but `abated` is `abate`.
 */
async function findExistingWords(
  entries: ImportEntry[],
  { catalog, lookUpTerms }: MatchContext,
): Promise<(Word | undefined)[]> {
  const matches = entries.map((entry) => {
    const word = findExistingWord(catalog, entry);
    const isOtherForm = word && definesOtherForm(entry, word);
    return { word, form: isOtherForm ? removeLeadingParticle(entry.term) : undefined };
  });
  const dictionaryEntries = await lookUpTerms(matches.flatMap(({ form }) => form ?? []));
  return matches.map(({ word, form }) => {
    const headword = form && dictionaryEntries.get(form)?.headword;
    return word && headword && !isSpellingOf(headword, word) ? undefined : word;
  });
}

/** Takes the most common sense that has the entry's part of speech. */
function fillFromDictionary(
  entry: ImportEntry,
  { headword, senses }: DictionaryEntry,
): ImportEntry {
  const sense = senses.find(({ partOfSpeech }) => partOfSpeech === entry.partOfSpeech) ?? senses[0];
  const term = entry.isKeptAsWritten ? entry.term : headword;
  return { ...entry, term, meaning: sense.definition, partOfSpeech: sense.partOfSpeech };
}

function matchCustomWord(
  catalog: Catalog,
  entry: ImportEntry,
  isUnknownWord: boolean,
): ImportMatch {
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
  return word
    ? { status: 'matched', wordId, word }
    : { status: 'custom', wordId, customEntry, isUnknownWord };
}

/** Classifies each entry as an existing word, a new custom word, or one for the learner to check. */
export async function matchEntries(
  candidates: ImportCandidate[],
  { catalog, lookUpTerms }: MatchContext,
): Promise<ImportItem[]> {
  const entries = candidates.map(({ entry }) => entry);
  const words = await findExistingWords(entries, { catalog, lookUpTerms });
  const unmatchedTerms = entries.filter((_, index) => !words[index]).map(({ term }) => term);
  const dictionaryEntries = await lookUpTerms(
    unmatchedTerms.filter((term) => term.length <= MAX_HEADWORD_LENGTH),
  );
  const unknownTerms = new Set(unmatchedTerms.filter((term) => !dictionaryEntries.has(term)));
  const findProblem = createProblemFinder(catalog, entries, unknownTerms);

  function matchCandidate({ entry, isConfirmed }: ImportCandidate, word?: Word): ImportMatch {
    if (word) return { status: 'matched', wordId: word.id, word };
    const isAccepted = isConfirmed || entry.exportedState !== undefined;
    const problem = isAccepted ? undefined : findProblem(entry);
    if (problem) return { status: 'toCheck', problem };
    const dictionaryEntry = entry.meaning ? undefined : dictionaryEntries.get(entry.term);
    return matchCustomWord(
      catalog,
      dictionaryEntry ? fillFromDictionary(entry, dictionaryEntry) : entry,
      !isAccepted && unknownTerms.has(entry.term) && SINGLE_WORD.test(entry.term),
    );
  }

  return candidates.map((candidate, index) => ({
    ...candidate,
    ...matchCandidate(candidate, words[index]),
  }));
}
