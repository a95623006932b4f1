import { removeUnstorableCharacters } from '@/shared/text/text-schema';

import type { Answer, Question } from './question';

type InputType = 'single-choice' | 'several-choices' | 'word' | 'gaps';

export function getInputType({ format, parts }: Question): InputType {
  if (format === 'toefl-complete-the-words') return 'gaps';
  if (!parts[0]?.options) return 'word';
  return parts.flatMap((part) => part.correctAnswers).length === 1
    ? 'single-choice'
    : 'several-choices';
}

export function createEmptyAnswer({ parts }: Question): Answer {
  return parts.map(() => []);
}

/** Selects or deselects `option`. A selection beyond the part's limit replaces the oldest one. */
export function toggleOption(
  { parts }: Question,
  answer: Answer,
  partIndex: number,
  option: string,
): Answer {
  return parts.map(({ correctAnswers }, index) => {
    const chosen = answer[index] ?? [];
    if (index !== partIndex) return chosen;
    return chosen.includes(option) && correctAnswers.length > 1
      ? chosen.filter((chosenOption) => chosenOption !== option)
      : [...chosen, option].slice(-correctAnswers.length);
  });
}

/** Blank `text` leaves the part unanswered. */
export function setTypedText(
  { parts }: Question,
  answer: Answer,
  partIndex: number,
  text: string,
): Answer {
  const typed = text.trim() ? [removeUnstorableCharacters(text)] : [];
  return parts.map((_part, index) => (index === partIndex ? typed : (answer[index] ?? [])));
}

/** Choices must be complete. Gaps are scored separately, so one is enough. */
export function canCheckAnswer({ parts }: Question, answer: Answer): boolean {
  return (
    answer.flat().length > 0 &&
    parts.every(
      ({ options, correctAnswers }, index) =>
        !options || answer[index]?.length === correctAnswers.length,
    )
  );
}
