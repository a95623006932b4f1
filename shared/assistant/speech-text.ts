import { getBlockText, parseMarkdown } from '@/shared/text/markdown';

import { MAX_SPEECH_CHUNK_LENGTH } from './ai-protocol';

/** Whitespace after end punctuation and before a capital, a digit or a quotation mark; or a line break. */
const SENTENCE_BOUNDARY =
  /(?<=[.!?]["”’')]?)(?<!\b(?:[A-Z]|Dr|Mr|Mrs|Ms|St|vs|e\.g|i\.e)\.)\s+(?=["“‘'(A-Z\d])|\n/;
/** Up to 1,000 characters, ending at whitespace if possible. Android's speech fails near 4,000. */
const SENTENCE_PART = /\S.{0,999}(?=\s|$)|\S{1,1000}/gu;

const FIRST_CHUNK_LENGTH = 200;

/** Returns the sentences of `markdown` without Markdown marks. Each ends in punctuation, for a pause. */
export function splitIntoSentences(markdown: string): string[] {
  return parseMarkdown(markdown)
    .flatMap((block) => getBlockText(block).split(SENTENCE_BOUNDARY))
    .flatMap((sentence) => sentence.trim().match(SENTENCE_PART) ?? [])
    .map((sentence) => (/[.!?:;,]["”’')]?$/.test(sentence) ? sentence : `${sentence}.`));
}

export function joinSentences(sentences: string[]): string {
  return sentences.join(' ');
}

/** The first chunk is short, so it is synthesized quickly. Each later one has more time. */
function getMaxChunkLength(chunkIndex: number): number {
  return Math.min(FIRST_CHUNK_LENGTH * 2 ** chunkIndex, MAX_SPEECH_CHUNK_LENGTH);
}

/** Groups consecutive `sentences` into chunks whose joined text fits one speech request. */
export function groupIntoChunks(sentences: string[]): string[][] {
  const chunks: string[][] = [];
  for (const sentence of sentences) {
    const chunk = chunks.at(-1);
    const maxLength = getMaxChunkLength(chunks.length - 1);
    if (chunk && joinSentences([...chunk, sentence]).length <= maxLength) {
      chunk.push(sentence);
    } else {
      chunks.push([sentence]);
    }
  }
  return chunks;
}
