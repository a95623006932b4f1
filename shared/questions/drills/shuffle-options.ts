import type { Question, QuestionPart } from '@/shared/questions/question';
import { shuffleItems, type RandomGenerator } from '@/shared/random/shuffle';

function shufflePart(part: QuestionPart, random: RandomGenerator): QuestionPart {
  const { options, optionNotes, optionWordIds } = part;
  if (!options) return part;
  const indexes = shuffleItems([...options.keys()], random);
  const reorderItems = (items: string[]): string[] =>
    indexes.flatMap((index) => items[index] ?? []);
  return {
    ...part,
    options: reorderItems(options),
    ...(optionNotes && { optionNotes: reorderItems(optionNotes) }),
    ...(optionWordIds && { optionWordIds: reorderItems(optionWordIds) }),
  };
}

/** Shuffles the options of each part, and keeps `optionNotes` and `optionWordIds` aligned with them. */
export function shuffleOptions(question: Question, random: RandomGenerator): Question {
  return { ...question, parts: question.parts.map((part) => shufflePart(part, random)) };
}
