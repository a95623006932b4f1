import { setMaxListeners } from 'node:events';

import { chunk } from 'es-toolkit/array/chunk';

import { ApiError } from '@/shared/api/api-error';
import type { QuizRequest } from '@/shared/assistant/ai-protocol';
import type { Word } from '@/shared/catalog/word-schema';
import type { QuestionContent } from '@/shared/quiz/quiz-session';

import { parseQuestionBatch } from './parse-question-batch';
import type { ServerDependencies } from '../dependencies';
import { requireAssistant } from '../models/model-clients';
import type { ChatMessage } from '../models/model-types';
import { formatCatalogEntry, renderPrompt } from '../models/prompt-files';

/** Five questions fit well within the limit of 800 tokens a reply. */
const BATCH_SIZE = 5;
const MAX_ATTEMPTS_PER_BATCH = 2;

/** Requests the questions in parallel batches. An invalid batch is retried once, with its error. */
export async function generateQuestions(
  dependencies: ServerDependencies,
  { provider, exam }: QuizRequest,
  words: Word[],
  deadlineSignal: AbortSignal,
): Promise<QuestionContent[]> {
  const model = requireAssistant(dependencies, provider);
  const style = renderPrompt(`quiz-style-${exam?.toLowerCase() ?? 'general'}`);
  const controller = new AbortController();
  const signal = AbortSignal.any([deadlineSignal, controller.signal]);
  // Each attempt of each batch adds a listener, which can exceed Node's warning threshold.
  setMaxListeners(0, signal);

  async function generateBatch(batchWords: Word[]): Promise<QuestionContent[]> {
    let messages: ChatMessage[] = [
      { role: 'system', content: renderPrompt('quiz', { style }) },
      { role: 'user', content: batchWords.map(formatCatalogEntry).join('\n') },
    ];
    for (let attempt = 0; attempt < MAX_ATTEMPTS_PER_BATCH; attempt += 1) {
      const { text } = await model.generateReply(messages, signal);
      const result = parseQuestionBatch(dependencies.catalog, text, batchWords);
      if ('questions' in result) return result.questions;
      messages = [
        ...messages,
        { role: 'assistant', content: text },
        { role: 'user', content: renderPrompt('quiz-retry', result) },
      ];
    }
    throw new ApiError(
      'upstream_failed',
      `The AI service returned invalid questions ${MAX_ATTEMPTS_PER_BATCH} times`,
    );
  }

  try {
    return (await Promise.all(chunk(words, BATCH_SIZE).map(generateBatch))).flat();
  } finally {
    // Stops the other batches if one has failed.
    controller.abort();
  }
}
