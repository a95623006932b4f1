import { decode } from 'html-entities';

/** A term is at the start of its cell, so the rest of a long cell need not be scanned. */
const MAX_SCANNED_LENGTH = 300;

const LINE_BREAK_TAG = /<(br ?\/?|\/?(div|p|li))>/gi;
const ANKI_CLOZE = /{{c\d+::(.+?)(::|}})/;
/** An HTML tag, an Anki sound reference, a Markdown mark or an invisible character. */
const MARKUP = /<[^>]*>|\[sound:[^\]]*\]|\*\*|`+\w*$|`|[\u200b-\u200f\ufeff]/g;
/** `12.`, `12)`, `(12)`, `12 ` or a bullet. */
const LEADING_NUMBER_OR_BULLET = /^(\(?\d+[.):\s-]|\(?[a-z]\)|[-*•·–☐☑✓])[\s-]*/;
/** The start of a part of speech, a pronunciation or a definition after the term. */
const TERM_END = /[([/:=–—\n\r]|\s-|-\s|,?\s(n|v|vb|adj|adv|noun|verb|adjective|adverb)\b/i;
const SURROUNDING_PUNCTUATION = /^["'“‘\s]+|["'”’.,;!?\s]+$/g;

/** Returns the word or phrase in `cell` without its decoration: `1. <b>Abate</b> (v)` gives `Abate`. */
export function extractTerm(cell: string): string {
  const cellStart = cell.slice(0, MAX_SCANNED_LENGTH);
  const plainText = decode(
    (ANKI_CLOZE.exec(cellStart)?.[1] ?? cellStart)
      .replace(LINE_BREAK_TAG, '\n')
      .replace(MARKUP, ''),
  );
  const [term = ''] = plainText.trim().replace(LEADING_NUMBER_OR_BULLET, '').split(TERM_END, 1);
  return term.replace(SURROUNDING_PUNCTUATION, '');
}
