import { findHeadwordRanges } from '@/shared/catalog/headword-match';
import { getHeadword } from '@/shared/catalog/localize-word';
import type { Word } from '@/shared/catalog/word-schema';
import { BLANK, MAX_LINE_LENGTH } from '@/shared/questions/question';
import type { Accent } from '@/shared/settings/settings';
import { shortenText } from '@/shared/text/shorten-text';

export const MASK = '…';

/** Replaces the markup characters of `Question.text` with Unicode look-alikes. */
function escapeMarkup(text: string): string {
  return text.replaceAll('*', '∗').replaceAll('_', '＿');
}

export function markHeadword(word: Word, accent: Accent): string {
  return `**${escapeMarkup(getHeadword(word, accent))}**`;
}

export function describeWord(word: Word, accent: Accent, definition = word.definitions[0]): string {
  return shortenText(`${getHeadword(word, accent)}: ${definition}`, MAX_LINE_LENGTH);
}

/** Returns `text`, escaped, with `MASK` in place of `headword` and its inflections. */
export function maskHeadword(text: string, headword: string): string {
  return escapeMarkup(
    findHeadwordRanges(text, headword).reduceRight(
      (masked, { start, end }) => masked.slice(0, start) + MASK + masked.slice(end),
      text,
    ),
  );
}

/** Returns the last example with a blank, or `undefined` if it lacks the uninflected headword. */
export function createBlankSentence({ examples, headword }: Word): string | undefined {
  const sentence = examples.at(-1) ?? '';
  const range = findHeadwordRanges(sentence, headword).find(
    ({ start, end }) => sentence.slice(start, end).toLowerCase() === headword.toLowerCase(),
  );
  if (!range) return undefined;
  return [sentence.slice(0, range.start), sentence.slice(range.end)]
    .map((text) => maskHeadword(text, headword))
    .join(BLANK);
}
