import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';
import { upperFirst } from 'es-toolkit/string/upperFirst';

import type { Accent } from '@/shared/settings/settings';

import type { WordDetails } from './word-details-schema';
import type { Word } from './word-schema';

/** Returns the headword in the spelling of `accent`. */
export function getHeadword(word: Word, accent: Accent): string {
  return accent === 'en-GB' ? (word.spellingVariants?.[0] ?? word.headword) : word.headword;
}

/** These keep the British stem. Others may not: "humour", but "humorous". */
const STEM_PRESERVING_SUFFIXES = ['able', 'ed', 'er', 'ful', 'ic', 'ing', 'ly', 'ness'];

/** Replaces `stem` at the start of a word, where `lookahead` follows it. Keeps an initial capital. */
function replaceStem(text: string, stem: string, britishStem: string, lookahead = ''): string {
  const pattern = new RegExp(`\\b${escapeRegExp(stem)}(?=${lookahead})`, 'gi');
  return text.replace(pattern, (match) => (match === stem ? britishStem : upperFirst(britishStem)));
}

/** Returns `text` with the headword and its regular forms in the spelling of `accent`. */
export function respellHeadword(text: string, word: Word, accent: Accent): string {
  const { headword } = word;
  const britishHeadword = getHeadword(word, accent);
  if (britishHeadword === headword) return text;

  if (britishHeadword === headword.replace('z', 's')) {
    const stemLength = headword.indexOf('z') + 1;
    return replaceStem(text, headword.slice(0, stemLength), britishHeadword.slice(0, stemLength));
  }

  // British "enrol" regains its second l in "enrolled".
  const suffixes = headword.startsWith(britishHeadword) ? [] : STEM_PRESERVING_SUFFIXES;
  return ['', 's', ...suffixes].reduce((respelledText, suffix) => {
    const britishStem = /^[aei]/.test(suffix) ? britishHeadword.replace(/e$/, '') : britishHeadword;
    return replaceStem(respelledText, headword, britishStem, `${suffix}\\b`);
  }, text);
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
