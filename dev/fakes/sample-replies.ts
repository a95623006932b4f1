import type { Provider } from '@/shared/assistant/providers';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import { EXAM_CODES } from '@/shared/catalog/exams';
import type { Word } from '@/shared/catalog/word-schema';
import { selectDistractors } from '@/shared/questions/drills/distractors';
import { createBlankSentence } from '@/shared/questions/drills/question-text';
import { createWordProfile } from '@/shared/questions/drills/word-profile';
import type { QuestionContent } from '@/shared/quiz/quiz-session';

/** Returns the first words of an exam that `prompt` names, or else its longest catalog word. */
function findTopicWords(prompt: string): readonly Word[] {
  const exam = EXAM_CODES.find((code) => prompt.includes(code));
  if (exam) return bundledCatalog.listStudyOrder(exam).slice(0, 3);
  const namedWords = prompt
    .split(/[^\p{L}-]+/u)
    .flatMap((term) => bundledCatalog.findWord(term) ?? []);
  return namedWords.sort((left, right) => right.id.length - left.id.length).slice(0, 1);
}

function describeWord(word: Word, provider: Provider): string {
  const summary = `**${word.headword}** (${word.partOfSpeech ?? 'your word'}): ${word.definitions[0]}`;
  if (word.examples.length === 0) return summary;
  if (provider === 'A') return `${summary} *${word.examples[0]}*`;
  const examples = word.examples.map((example) => `- ${example}`).join('\n');
  const synonyms =
    word.synonyms.length > 0 ? `\n\nClose in meaning: ${word.synonyms.join(', ')}.` : '';
  return `${summary}\n\n${examples}${synonyms}`;
}

/** Describes `word`, or else the topic of the latest of `prompts` that has one. */
export function createSampleAnswer(provider: Provider, prompts: string[], word?: Word): string {
  const promptTopic = prompts.map(findTopicWords).findLast((words) => words.length > 0);
  const topicWords = word
    ? [word]
    : (promptTopic ?? bundledCatalog.listStudyOrder(null).slice(0, 3));
  const descriptions = topicWords.map((topicWord) => describeWord(topicWord, provider));
  return [...descriptions, 'This is a sample answer from the word list.'].join('\n\n');
}

/** Like many models, it always puts the answer first. */
export function createSampleQuestion(word: Word): QuestionContent {
  const source = { catalog: bundledCatalog, exam: null, random: Math.random };
  const distractors =
    selectDistractors(createWordProfile(bundledCatalog, word), source) ??
    bundledCatalog.listStudyOrder(null).slice(0, 3);
  const sentence = word.isCustom ? undefined : createBlankSentence(word);
  return {
    wordId: word.id,
    stem: sentence ?? 'One of your own entries is _____.',
    options: [word, ...distractors].map((option) => option.headword),
    correctIndex: 0,
    explanation: `Sample question. ${word.headword}: ${word.definitions[0]}`,
  };
}
