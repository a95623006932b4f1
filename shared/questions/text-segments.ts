import { BLANK } from './question';

export type TextSegment =
  { type: 'plain' | 'marked'; text: string } | { type: 'blank'; partIndex: number };

const MARKUP_PATTERN = new RegExp(`(${BLANK}|\\*\\*.+?\\*\\*)`);

/** Splits a question's `text` at its blanks and marked words. */
export function parseTextSegments(text: string): TextSegment[] {
  let blankCount = 0;
  return text
    .split(MARKUP_PATTERN)
    .filter(Boolean)
    .map((token) => {
      if (token === BLANK) return { type: 'blank', partIndex: blankCount++ };
      return MARKUP_PATTERN.test(token)
        ? { type: 'marked', text: token.slice(2, -2) }
        : { type: 'plain', text: token };
    });
}

export interface Gap {
  partIndex: number;
  /** The given letters, with any punctuation before them. */
  prefix: string;
  letterCount: number;
  /** The punctuation after the gap. */
  suffix: string;
}

/** Splits the `text` of `toefl-complete-the-words` into whole words and gaps. */
export function parseGapTokens(text: string): (string | Gap)[] {
  let gapCount = 0;
  return text.split(/\s+/).map((token) => {
    const [prefix = '', underscores, suffix = ''] = token.split(/(_+)/);
    return underscores
      ? { partIndex: gapCount++, prefix, letterCount: underscores.length, suffix }
      : token;
  });
}
