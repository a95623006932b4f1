import { trim } from 'es-toolkit/string/trim';

import type { PartOfSpeech } from '@/shared/catalog/word-schema';

/** A term is at the start of its cell, so the rest of a long cell need not be scanned. */
export const MAX_SCANNED_LENGTH = 300;

const NON_LATIN_LETTERS = '\\u0370-\\u1dff\\u1f00-\\u1fff\\u3040-\\ud7ff';
const LETTERS = `a-zA-Z\\u00c0-\\u036f\\u1e00-\\u1eff${NON_LATIN_LETTERS}`;
const LETTER = new RegExp(`[${LETTERS}]`);
const WORD = new RegExp(`[${LETTERS}]+(?:['’-][${LETTERS}]+)*`, 'g');

const PARTS_OF_SPEECH_BY_LABEL = new Map<string, PartOfSpeech>([
  ['noun', 'noun'],
  ['n', 'noun'],
  ['verb', 'verb'],
  ['vb', 'verb'],
  ['vt', 'verb'],
  ['vi', 'verb'],
  ['v', 'verb'],
  ['adjective', 'adjective'],
  ['adj', 'adjective'],
  ['a', 'adjective'],
  ['adverb', 'adverb'],
  ['adv', 'adverb'],
  ['ad', 'adverb'],
  ['preposition', 'preposition'],
  ['prep', 'preposition'],
  ['conjunction', 'conjunction'],
  ['conj', 'conjunction'],
]);
/** Word classes that the catalog does not have. */
const OTHER_LABELS = ['pron', 'interj', 'num', 'abbr'];
const LABEL = `(?:${[...PARTS_OF_SPEECH_BY_LABEL.keys(), ...OTHER_LABELS].join('|')})`;
const BRACKETED_LABEL = `[([]${LABEL}(?:[./,&][^)\\]]{0,20})?[)\\]]`;

/** `12.`, `(12)`, `#12`, `a.`, `iv)`, a checkbox or a bullet. */
const LIST_MARKER =
  /^(?:(?:[(#]?\d+ ?[.):、．](?!\d)|#\d+|\(?(?:[a-zA-Z]|[ivx]+)(?:\)|\.\s)|\[[ x]?\]|[-*+>•·–—‣\u2190-\u27bf\uf000-\uf8ff])\s*){1,3}/;
const BARE_NUMBER = /^\d+[\s-]+/;

const TERM_END = new RegExp(
  [
    '[:：=—\\n\\t[]|\\s[-–]|[-–]\\s|\\s{2}',
    // A slash starts a pronunciation, unless an alternative follows it, as in `rise / increase`.
    "\\s/(?! [a-z'-]+(?:[\\s:,]|$))",
    BRACKETED_LABEL,
    `[,\\s]${LABEL}\\.|,\\s?${LABEL}$|\\s(?:adj|adv|vb|vt)\\b|\\s[nv]$`,
  ].join('|'),
  'i',
);
/** The Latin text before a translation in another script, as in `abate减弱`. */
const LATIN_PREFIX = new RegExp(
  `^[a-zA-Z]{2}[^${NON_LATIN_LETTERS}(（]*(?=[(（]?[${NON_LATIN_LETTERS}])`,
);
/** Punctuation, pronunciations and parts of speech between a term and its meaning. */
const MEANING_PREFIX = new RegExp(
  `^(?:[\\s:：=>,&–—-]|/[^/]+/|\\[[^\\]]*\\]|/|${BRACKETED_LABEL}|${LABEL}(?:\\.(?!m\\.)|\\n|$)|(?:adj|adv|vb|vt)\\b)*`,
  'i',
);
const TRAILING_PARENTHESIS = /\s*[(（]([^()（）]*)[)）]$/;
const SURROUNDING_PUNCTUATION = [...' "\'“”‘’.,;!?*_，；。'];

export interface CellParts {
  term: string;
  /** The text after the term, or empty. */
  meaning: string;
  partOfSpeech: PartOfSpeech | null;
}

export function hasLetter(text: string): boolean {
  return LETTER.test(text);
}

export function listWordsInText(text: string): string[] {
  return text.match(WORD) ?? [];
}

/** Returns the part of speech of the first label in `text`, such as `adj.` or `(verb)`. */
export function parsePartOfSpeech(text: string): PartOfSpeech | null {
  const labels = listWordsInText(text.toLowerCase());
  return labels.map((label) => PARTS_OF_SPEECH_BY_LABEL.get(label)).find(Boolean) ?? null;
}

/** A number without punctuation is a marker only in a numbered list, so `24 hours` stays whole. */
export function removeListMarker(text: string, isNumberedList = true): string {
  const unmarkedText = text.replace(LIST_MARKER, '');
  return isNumberedList && unmarkedText === text ? text.replace(BARE_NUMBER, '') : unmarkedText;
}

function findTermEnd(text: string): number {
  const scannedText = text.slice(0, MAX_SCANNED_LENGTH);
  return Math.min(
    TERM_END.exec(scannedText)?.index ?? text.length,
    LATIN_PREFIX.exec(scannedText)?.[0].length ?? text.length,
  );
}

/** Splits plain text such as `1. Abate (v) - to lessen`. A single space never ends a term. */
export function splitCell(plainText: string, isNumberedList = true): CellParts {
  const text = removeListMarker(plainText, isNumberedList);
  const termEnd = findTermEnd(text);
  const head = trim(text.slice(0, termEnd), SURROUNDING_PUNCTUATION);
  const tail = text.slice(termEnd);

  const parenthesis = head.length < MAX_SCANNED_LENGTH ? TRAILING_PARENTHESIS.exec(head) : null;
  const [prefix = ''] = MEANING_PREFIX.exec(tail.slice(0, MAX_SCANNED_LENGTH)) ?? [];
  return {
    term: trim(head.slice(0, parenthesis?.index), SURROUNDING_PUNCTUATION),
    meaning: tail.slice(prefix.length).trim() || (parenthesis?.[1]?.trim() ?? ''),
    partOfSpeech: prefix ? parsePartOfSpeech(prefix) : null,
  };
}
