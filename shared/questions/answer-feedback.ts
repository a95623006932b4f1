import type { Catalog } from '@/shared/catalog/catalog';
import { resolveTerm } from '@/shared/catalog/resolve-term';
import type { Word } from '@/shared/catalog/word-schema';

import { getInputType } from './edit-answer';
import { gradeAnswer } from './grade-answer';
import type { Answer, Question } from './question';
import { DRILL_FORMATS } from './question-formats';
import { parseGapTokens } from './text-segments';

export type GapStatus = 'correct' | 'incorrect' | 'unanswered';

/** What the feedback says about one option, gap or typed word. */
export interface TermNote {
  term: string;
  note?: string;
  wordId?: string;
  status: GapStatus | 'unchosen';
}

export interface AnswerFeedback {
  isCorrect: boolean;
  verdict: string;
  /** The explanation, without the lines that one of `notes` repeats. */
  clue: string;
  notes: TermNote[];
}

export function formatTermNote({ term, note }: Pick<TermNote, 'term' | 'note'>): string {
  return note ? `${term}: ${note}` : term;
}

export function formatQuestionReport({ id, text, parts, explanation }: Question): string {
  const partLines = parts.map(({ options = [], correctAnswers }) =>
    [...options, `Key: ${correctAnswers.join(', ')}`].join(' | '),
  );
  return [id, text, ...partLines, explanation].join('\n');
}

/** Finds the entry that a term of the feedback opens. */
export function findTermWord(
  catalog: Catalog,
  { term, wordId }: Pick<TermNote, 'term' | 'wordId'>,
): Word | undefined {
  return wordId ? catalog.getWord(wordId) : resolveTerm(catalog, term);
}

/** A drill's notes and explanation have the form `word: definition`. */
function parseDrillNote(text: string): Pick<TermNote, 'term' | 'note'> {
  const [term = '', ...rest] = text.split(': ');
  return { term, note: rest.join(': ') };
}

function listOptionNotes({ format, parts }: Question, answer: Answer): TermNote[] {
  const isDrill = DRILL_FORMATS.some((drillFormat) => drillFormat === format);
  return parts.flatMap(({ options = [], correctAnswers, optionNotes, optionWordIds }, partIndex) =>
    [...new Set([...correctAnswers, ...options])].map((option) => {
      const index = options.indexOf(option);
      const note = optionNotes?.[index];
      const distractorStatus = answer[partIndex]?.includes(option) ? 'incorrect' : 'unchosen';
      return {
        ...(isDrill && note ? parseDrillNote(note) : { term: option, note }),
        wordId: optionWordIds?.[index],
        status: correctAnswers.includes(option) ? 'correct' : distractorStatus,
      };
    }),
  );
}

export function getGapStatus(typedText: string | undefined, isCorrect: boolean): GapStatus {
  if (isCorrect) return 'correct';
  return typedText ? 'incorrect' : 'unanswered';
}

function listMissedGapNotes(question: Question, answer: Answer): TermNote[] {
  const { partResults } = gradeAnswer(question, answer);
  return parseGapTokens(question.text)
    .filter((token) => typeof token !== 'string')
    .filter(({ partIndex }) => !partResults[partIndex])
    .map(({ partIndex, prefix }) => {
      const part = question.parts[partIndex];
      const typedText = answer[partIndex]?.[0];
      return {
        term: prefix + (part?.correctAnswers[0] ?? ''),
        note: typedText ? `You wrote “${prefix}${typedText}”.` : 'Left empty.',
        wordId: part?.wordIds?.[0],
        status: getGapStatus(typedText, false),
      };
    });
}

function listNotes(question: Question, answer: Answer): TermNote[] {
  const inputType = getInputType(question);
  if (inputType === 'gaps') return listMissedGapNotes(question, answer);
  if (inputType !== 'word') return listOptionNotes(question, answer);
  return [
    { ...parseDrillNote(question.explanation), wordId: question.wordIds[0], status: 'correct' },
  ];
}

function getVerdict(question: Question, answer: Answer): string {
  const { isCorrect, partResults } = gradeAnswer(question, answer);
  if (isCorrect) return 'Correct';
  if (answer.flat().length === 0) return 'Not answered';
  const results = question.parts.flatMap(({ options, correctAnswers }, index) =>
    options ? correctAnswers.map((option) => answer[index]?.includes(option)) : partResults[index],
  );
  const correctCount = results.filter(Boolean).length;
  return correctCount > 0 ? `${correctCount} of ${results.length} right` : 'Not quite';
}

/** An AI quiz has no option notes, so a distractor gets its definition. A bonus word's may be locked. */
function addMissingNote(catalog: Catalog, termNote: TermNote): TermNote {
  if (termNote.note || termNote.status === 'correct') return termNote;
  const word = findTermWord(catalog, termNote);
  return word && !word.isBonus ? { ...termNote, note: word.definitions[0] } : termNote;
}

export function createFeedback(
  catalog: Catalog,
  question: Question,
  answer: Answer,
): AnswerFeedback {
  const notes = listNotes(question, answer).map((note) => addMissingNote(catalog, note));
  const noteTexts = notes.filter(({ note }) => note).map(formatTermNote);
  return {
    isCorrect: gradeAnswer(question, answer).isCorrect,
    verdict: getVerdict(question, answer),
    clue: question.explanation
      .split('\n')
      .filter((line) => !noteTexts.includes(line))
      .join('\n'),
    notes,
  };
}

/** Returns the tested words that none of `notes` opens, such as the marked word of a passage. */
export function listUnlinkedWords(catalog: Catalog, question: Question, notes: TermNote[]): Word[] {
  const linkedIds = notes.map((note) => findTermWord(catalog, note)?.id);
  return question.wordIds
    .filter((wordId) => !linkedIds.includes(wordId))
    .flatMap((wordId) => catalog.getWord(wordId) ?? []);
}
