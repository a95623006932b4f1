import type { Provider } from '@/shared/assistant/providers';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import { EXAM_CODES } from '@/shared/catalog/exams';
import type { Word } from '@/shared/catalog/word-schema';
import { createBlankSentence } from '@/shared/quiz/blank-sentence';
import { selectDistractors } from '@/shared/quiz/distractors';
import type { QuestionContent } from '@/shared/quiz/quiz-session';

/** Returns the first words of an exam that `prompt` names, or else its last catalog word. */
function findTopicWords(prompt: string): readonly Word[] {
  const exam = EXAM_CODES.find((code) => prompt.includes(code)) ?? null;
  const namedWords = prompt
    .split(/[^\p{L}-]+/u)
    .flatMap((term) => bundledCatalog.findWord(term) ?? []);
  return exam || namedWords.length === 0
    ? bundledCatalog.listStudyOrder(exam).slice(0, 3)
    : namedWords.slice(-1);
}

function describeWord(word: Word, provider: Provider): string {
  const summary = `**${word.headword}** (${word.partOfSpeech}): ${word.definitions[0]}`;
  if (provider === 'A') return `${summary} *${word.examples[0]}*`;
  const examples = word.examples.map((example) => `- ${example}`).join('\n');
  const synonyms =
    word.synonyms.length > 0 ? `\n\nClose in meaning: ${word.synonyms.join(', ')}.` : '';
  return `${summary}\n\n${examples}${synonyms}`;
}

export function createSampleAnswer(provider: Provider, prompt: string, word?: Word): string {
  const descriptions = (word ? [word] : findTopicWords(prompt)).map((topic) =>
    describeWord(topic, provider),
  );
  return [...descriptions, 'This is a sample answer from the word list.'].join('\n\n');
}

/** Like many models, it always puts the answer first. */
export function createSampleQuestion(word: Word): QuestionContent {
  const candidates = bundledCatalog.listStudyOrder(null);
  const distractors = selectDistractors(word, candidates, Math.random) ?? candidates.slice(0, 3);
  return {
    wordId: word.id,
    stem: createBlankSentence(word),
    options: [word, ...distractors].map((option) => option.headword),
    correctIndex: 0,
    explanation: `Sample question. ${word.headword}: ${word.definitions[0]}`,
  };
}
