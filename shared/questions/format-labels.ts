import type { Question } from './question';
import type { QuestionFormat } from './question-formats';

export const FORMAT_LABELS: Record<QuestionFormat, string> = {
  'gre-text-completion': 'Text completion',
  'gre-sentence-equivalence': 'Sentence equivalence',
  'sat-words-in-context': 'Words in context',
  'toefl-complete-the-words': 'Complete the words',
  'toefl-vocabulary': 'Vocabulary in reading',
  'ielts-paraphrase': 'Paraphrase',
  'ielts-collocation': 'Collocation',
  'gmat-reading': 'Words in a passage',
  'cat-reading': 'Meaning in context',
  meaning: 'Meaning',
  blank: 'Fill the blank',
  synonym: 'Synonym',
  typing: 'Type the word',
  dictation: 'Listen and spell',
  'multiple-choice': 'Multiple choice',
};

/** Returns the format's label, with an instruction if the question takes more than one choice. */
export function getQuestionLabel({ format, parts }: Question): string {
  const label = FORMAT_LABELS[format];
  if (!parts[0]?.options) return label;
  if (parts.length > 1) return `${label} · One for each blank`;
  return parts[0].correctAnswers.length > 1 ? `${label} · Choose two` : label;
}

const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x'];

export function formatBlankNumber(partIndex: number): string {
  return `(${ROMAN_NUMERALS[partIndex]})`;
}
