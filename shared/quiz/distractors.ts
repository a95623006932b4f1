import { areCloseInMeaning } from '@/shared/catalog/synonyms';
import type { Word } from '@/shared/catalog/word-schema';
import { iterateShuffled, type RandomGenerator } from '@/shared/random/shuffle';

import { OPTION_COUNT } from './quiz-session';

const ROOT_LENGTH = 5;

export function haveSameRoot(left: Word, right: Word): boolean {
  return left.id.slice(0, ROOT_LENGTH) === right.id.slice(0, ROOT_LENGTH);
}

/** Returns the first five letters of each longer word in the first definition and the synonyms. */
function listKeywordStems({ definitions, synonyms }: Word): string[] {
  return (
    [definitions[0], ...synonyms]
      .join(' ')
      .toLowerCase()
      .match(/\b(?!some)[a-z]{5}/g) ?? []
  );
}

function hasSharedKeyword(left: Word, right: Word): boolean {
  const leftStems = listKeywordStems(left);
  return listKeywordStems(right).some((stem) => leftStems.includes(stem));
}

/** Errs towards true, because rejecting a good distractor costs nothing. */
function areRelated(left: Word, right: Word): boolean {
  return (
    haveSameRoot(left, right) ||
    areCloseInMeaning(left, right) ||
    hasSharedKeyword(left, right) ||
    right.antonyms.some((antonym) => left.antonyms.includes(antonym))
  );
}

/**
 * Returns three random `candidates` with the part of speech of `word` that are unrelated to it and
 * to each other, or `undefined` if there are fewer.
 */
export function selectDistractors(
  word: Word,
  candidates: readonly Word[],
  random: RandomGenerator,
): Word[] | undefined {
  const options = [word];
  for (const candidate of iterateShuffled(candidates, random)) {
    if (candidate.partOfSpeech !== word.partOfSpeech) continue;
    if (options.some((option) => areRelated(option, candidate))) continue;
    options.push(candidate);
    if (options.length === OPTION_COUNT) return options.slice(1);
  }
  return undefined;
}
