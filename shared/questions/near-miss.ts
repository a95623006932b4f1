import { listPhraseReadings } from '@/shared/catalog/phrase-notation';

import { normalizeSpelling } from './grade-answer';

/** How many letters of the typed and of the expected spelling each edit covers. */
const EDIT_TYPES = [
  { typedLength: 2, expectedLength: 2, summary: 'Two letters are swapped' },
  { typedLength: 0, expectedLength: 1, summary: 'One letter is missing' },
  { typedLength: 1, expectedLength: 0, summary: 'One letter too many' },
  { typedLength: 1, expectedLength: 1, summary: 'One letter is wrong' },
];
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** One position of the aligned spellings. A missing or extra letter has an empty string on one side. */
export interface LetterPair {
  typed: string;
  expected: string;
}

export interface NearMiss {
  typedText: string;
  summary: string;
  letters: LetterPair[];
}

interface Alignment {
  letters: LetterPair[];
  editSummaries: string[];
}

function pairLetters(typed: string, expected: string): LetterPair[] {
  return Array.from({ length: Math.max(typed.length, expected.length) }, (_item, index) => ({
    typed: typed.charAt(index),
    expected: expected.charAt(index),
  }));
}

/** Returns `undefined` if the spellings differ by more than `maxEditCount` edits. */
function alignLetters(
  typed: string,
  expected: string,
  maxEditCount: number,
): Alignment | undefined {
  const pairs = pairLetters(typed, expected);
  const start = pairs.findIndex((pair) => pair.typed !== pair.expected);
  if (start < 0) return { letters: pairs, editSummaries: [] };
  if (maxEditCount === 0) return undefined;

  const isSwap = typed[start] === expected[start + 1] && typed[start + 1] === expected[start];
  for (const { typedLength, expectedLength, summary } of EDIT_TYPES) {
    if (typedLength === 2 && !isSwap) continue;
    const typedEnd = start + typedLength;
    const expectedEnd = start + expectedLength;
    const rest = alignLetters(typed.slice(typedEnd), expected.slice(expectedEnd), maxEditCount - 1);
    if (!rest) continue;
    const letters = pairLetters(typed.slice(0, typedEnd), expected.slice(0, expectedEnd));
    return {
      letters: [...letters, ...rest.letters],
      editSummaries: [summary, ...rest.editSummaries],
    };
  }
  return undefined;
}

/** Compares `typedText` with the closest of `spellings`. Returns `undefined` if it is equal to it or far from it. */
export function findNearMiss(typedText: string, spellings: string[]): NearMiss | undefined {
  const findAlignment = (maxEditCount: number, minLength: number): Alignment | undefined =>
    spellings
      .flatMap(listPhraseReadings)
      .filter((spelling) => spelling.length >= minLength)
      .map((spelling) =>
        alignLetters(normalizeSpelling(typedText), normalizeSpelling(spelling), maxEditCount),
      )
      .find(Boolean);

  const alignment =
    findAlignment(0, 0) ??
    findAlignment(1, MIN_LENGTH_FOR_ONE_EDIT) ??
    findAlignment(2, MIN_LENGTH_FOR_TWO_EDITS);
  const [firstSummary, secondSummary] = alignment?.editSummaries ?? [];
  if (!alignment || !firstSummary) return undefined;
  return {
    typedText: typedText.trim(),
    summary: secondSummary ? 'Two spelling slips' : firstSummary,
    letters: alignment.letters,
  };
}
