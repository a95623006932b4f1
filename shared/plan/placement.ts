import type { Catalog } from '@/shared/catalog/catalog';
import type { Word } from '@/shared/catalog/word-schema';
import { selectDistractors } from '@/shared/quiz/distractors';
import { shuffleItems, type RandomGenerator } from '@/shared/random/shuffle';

const QUESTIONS_PER_BAND = 6;
/** One incorrect answer is allowed in the whole check. */
const MAX_MISS_COUNT = 1;

export interface PlacementQuestion {
  word: Word;
  /** `word` and three distractors, shuffled. The learner chooses among their definitions. */
  options: Word[];
}

/** Creates the questions of each frequency band in turn, from the most common words. */
export function createPlacementQuestions(
  catalog: Catalog,
  random: RandomGenerator,
): PlacementQuestion[] {
  return catalog.frequencyBands.flatMap((wordIds) => {
    const bandWords = wordIds.flatMap((wordId) => catalog.getWord(wordId) ?? []);
    const questions: PlacementQuestion[] = [];
    for (const word of shuffleItems(bandWords, random)) {
      const distractors = selectDistractors(word, bandWords, random);
      if (distractors)
        questions.push({ word, options: shuffleItems([word, ...distractors], random) });
      if (questions.length === QUESTIONS_PER_BAND) break;
    }
    return questions;
  });
}

/** Returns the number of bands that the learner knows, or `null` if the check must go on. */
export function scorePlacement(answerResults: boolean[], questionCount: number): number | null {
  const hasFailed = answerResults.filter((isCorrect) => !isCorrect).length > MAX_MISS_COUNT;
  if (!hasFailed && answerResults.length < questionCount) return null;
  return Math.floor((answerResults.length - Number(hasFailed)) / QUESTIONS_PER_BAND);
}
