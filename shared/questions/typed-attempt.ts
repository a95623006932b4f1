import type { Catalog } from '@/shared/catalog/catalog';
import { resolveTerm } from '@/shared/catalog/resolve-term';
import { hasSynonym } from '@/shared/catalog/synonyms';
import type { Word } from '@/shared/catalog/word-schema';

import { getInputType } from './edit-answer';
import { gradeAnswer, isSameSpelling } from './grade-answer';
import { findNearMiss, type NearMiss } from './near-miss';
import type { Answer, Question } from './question';

export type RetryReason =
  { type: 'synonym' | 'word-form'; typedText: string } | ({ type: 'near-miss' } & NearMiss);

/** An entry lists few synonyms, so the entries that list `word` count too, with their own synonyms. */
function isSynonym(catalog: Catalog, word: Word, term: string): boolean {
  const headword = catalog.findWord(term)?.headword ?? term;
  const listingEntries = catalog
    .listWords(null)
    .filter(({ synonyms }) => synonyms.includes(word.headword));
  return [word, ...listingEntries].some(
    (entry) => entry.headword === headword || hasSynonym(entry, headword),
  );
}

function isInWordFamily(catalog: Catalog, word: Word, term: string): boolean {
  const hasForm = ({ id }: Word, text: string): boolean =>
    (catalog.getDetails(id).wordForms ?? []).some(({ form }) => isSameSpelling(form, text));
  const entry = resolveTerm(catalog, term);
  return (
    hasForm(word, term) || (!!entry && (entry.id === word.id || hasForm(entry, word.headword)))
  );
}

/** Returns why the learner should type the word again, or `undefined` if `answer` is final. */
export function findRetryReason(
  catalog: Catalog,
  question: Question,
  answer: Answer,
): RetryReason | undefined {
  const typedText = answer[0]?.[0]?.trim();
  if (getInputType(question) !== 'word' || !typedText) return undefined;
  if (gradeAnswer(question, answer).isCorrect) return undefined;

  const word = catalog.getWord(question.wordIds[0] ?? '');
  if (word && question.format === 'typing') {
    if (isInWordFamily(catalog, word, typedText)) return { type: 'word-form', typedText };
    if (isSynonym(catalog, word, typedText)) return { type: 'synonym', typedText };
  }
  // "effect" for "affect" is another word, and not a misspelling.
  if (catalog.findWord(typedText)) return undefined;
  const nearMiss = findNearMiss(typedText, question.parts[0]?.correctAnswers ?? []);
  return nearMiss && { type: 'near-miss', ...nearMiss };
}
