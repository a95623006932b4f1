import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';
import { upperFirst } from 'es-toolkit/string/upperFirst';

import type { Accent } from '@/shared/settings/settings';

import type { WordDetails } from './word-details-schema';
import type { Word } from './word-schema';

/** Returns the headword in the spelling of `accent`. */
export function getHeadword(word: Word, accent: Accent): string {
  return accent === 'en-GB' ? (word.spellingVariants?.[0] ?? word.headword) : word.headword;
}

/** Returns `text` with the headword and its -s form in the spelling of `accent`. */
export function respellHeadword(text: string, word: Word, accent: Accent): string {
  const headword = getHeadword(word, accent);
  if (headword === word.headword) return text;
  const pattern = new RegExp(`\\b${escapeRegExp(word.headword)}(?=s?\\b)`, 'gi');
  return text.replace(pattern, (match) =>
    match === word.headword ? headword : upperFirst(headword),
  );
}

/** Returns the IPA for `accent` between slashes. US IPA that replaces a missing British one is labelled. */
export function formatPhonetic(
  { phonetic }: Word,
  { britishPhonetic }: WordDetails,
  accent: Accent,
): string | undefined {
  if (accent === 'en-US') return phonetic && `/${phonetic}/`;
  return britishPhonetic ? `/${britishPhonetic}/` : phonetic && `US /${phonetic}/`;
}
