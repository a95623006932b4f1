import { decode } from 'html-entities';

/** Without one of these, angle brackets are text, as in `<formal>`. */
const HTML_MARKER = /<\/[a-z]\w*>|<(br|hr|img)\b/i;
const HIDDEN_ELEMENT = /<(style|script)\b[^]*?(<\/\1>|$)/gi;
const LINE_BREAK_TAG = /<\/?(br|hr|div|p|li|tr|h\d)\b[^<>]*>/gi;
const TAG = /<[a-z/!][^<>]*>/gi;
/** An Anki sound reference, a Markdown code mark or an invisible character. */
const INVISIBLE_MARKUP = /\[sound:[^[\]]*\]|^```\w*$|`|[\u00ad\u200b\u200e\u200f\ufeff]/g;
const MARKDOWN_BOLD = /\*\*([^*]+)\*\*/g;
/** `{{c1::answer}}` or `{{c1::answer::hint}}`. */
const ANKI_CLOZE = /{{c\d+::([^{}]+?)(?:::[^{}:]*)?}}/g;

function removeHtmlTags(html: string): string {
  return html
    .replace(HIDDEN_ELEMENT, '')
    .replace(LINE_BREAK_TAG, '\n')
    .replace(TAG, '')
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n');
}

/** Returns the text that `cell` shows, without HTML, Markdown or Anki's markup. */
export function toPlainText(cell: string): string {
  const text = HTML_MARKER.test(cell) ? removeHtmlTags(cell) : cell;
  return decode(text, { scope: 'strict' })
    .replace(ANKI_CLOZE, '$1')
    .replace(MARKDOWN_BOLD, '$1')
    .replace(INVISIBLE_MARKUP, '')
    .replaceAll('\u00a0', ' ')
    .trim();
}

export function findClozeAnswer(cell: string): string | undefined {
  const [, answer] = cell.includes('{{') ? cell.split(ANKI_CLOZE, 2) : [];
  return answer && toPlainText(answer);
}
