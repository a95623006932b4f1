import type { Question } from '@/shared/questions/question';

export const AI_QUESTION: Question = {
  id: 'ai-1',
  format: 'multiple-choice',
  text: 'Which word means **stubborn**? _____',
  wordIds: ['obdurate'],
  parts: [{ options: ['laconic', 'obdurate', 'venal', 'tacit'], correctAnswers: ['obdurate'] }],
  explanation: 'An obdurate person will not yield.',
};

export const MARKED_WORD_QUESTION: Question = {
  id: 'marked-1',
  format: 'sat-words-in-context',
  text: 'She **resolved** to try again.',
  wordIds: ['resolve'],
  parts: [
    {
      options: ['found a solution', 'decided firmly', 'lamented'],
      correctAnswers: ['decided firmly'],
      optionNotes: ['Nothing is solved.', 'Made up her mind.', 'Grieved.'],
    },
  ],
  explanation: '"To try again" is an intention.',
};

export const TWO_CHOICE_QUESTION: Question = {
  id: 'equivalence-1',
  format: 'gre-sentence-equivalence',
  text: 'He died in _____.',
  wordIds: ['penury', 'privation'],
  parts: [
    { options: ['affluence', 'penury', 'privation'], correctAnswers: ['penury', 'privation'] },
  ],
  explanation: 'He was poor.',
};

export const TWO_BLANK_QUESTION: Question = {
  id: 'completion-1',
  format: 'gre-text-completion',
  text: 'Fans _____ her, but critics _____ her.',
  wordIds: ['laud', 'deride'],
  parts: [
    { options: ['laud', 'shun'], correctAnswers: ['laud'], wordIds: ['laud'] },
    { options: ['extol', 'deride'], correctAnswers: ['deride'], wordIds: ['deride'] },
  ],
  explanation: '"But" marks a contrast.',
};

export const GAP_QUESTION: Question = {
  id: 'gaps-1',
  format: 'toefl-complete-the-words',
  text: 'Money is a med___ of exch____.',
  wordIds: ['medium'],
  parts: [
    { correctAnswers: ['ium'], wordIds: ['medium'] },
    { correctAnswers: ['ange'], wordIds: [] },
  ],
  explanation: 'Money is used for trade.',
};

export function createTypedQuestion(format: 'typing' | 'dictation', wordId: string): Question {
  return {
    id: `${format}:${wordId}`,
    format,
    text: 'The word is _____.',
    wordIds: [wordId],
    parts: [{ correctAnswers: [wordId] }],
    explanation: `${wordId}: Its definition.`,
  };
}
