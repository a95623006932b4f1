import { decode } from 'html-entities';
import { Marked, type MarkedToken, type Token } from 'marked';

/** Strikethrough is disabled, because a tilde in an answer usually means "about". */
const parser = new Marked({ tokenizer: { del: () => undefined } });

export interface TextSpan {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
}

/** A heading, paragraph, list item or table row. */
export interface TextBlock {
  spans: TextSpan[];
  isHeading?: boolean;
  /** The bullet or number of a list item. */
  marker?: string;
  indentLevel: number;
}

/** Links, images and HTML become plain text, so that nothing in an answer can load or open anything. */
function toSpans(tokens: Token[], style: Omit<TextSpan, 'text'> = {}): TextSpan[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    if (token.type === 'strong') return toSpans(token.tokens, { ...style, isBold: true });
    if (token.type === 'em') return toSpans(token.tokens, { ...style, isItalic: true });
    if ('tokens' in token && token.tokens) return toSpans(token.tokens, style);
    if (!('text' in token) || /^<br ?\/?>$/.test(token.raw)) return [{ text: '\n' }];
    return [{ ...style, text: decode(token.text) }];
  });
}

function toBlocks(tokens: Token[], indentLevel: number): TextBlock[] {
  return (tokens as MarkedToken[]).flatMap((token): TextBlock[] => {
    switch (token.type) {
      case 'space':
      case 'hr':
      case 'def':
        return [];
      case 'heading':
        return [{ spans: toSpans(token.tokens), isHeading: true, indentLevel }];
      case 'blockquote':
        return toBlocks(token.tokens, indentLevel + 1);
      case 'list':
        return token.items.flatMap((item, index) => {
          const [firstBlock, ...otherBlocks] = toBlocks(item.tokens, indentLevel + 1);
          const marker = token.ordered ? `${Number(token.start) + index}.` : '•';
          return firstBlock ? [{ ...firstBlock, marker, indentLevel }, ...otherBlocks] : [];
        });
      case 'table':
        // A phone is too narrow for columns, so each row becomes a list item of labelled cells.
        return token.rows.map((cells) => {
          const spans = cells.flatMap((cell, index) => [
            ...(index > 0 ? [{ text: '\n' }] : []),
            ...toSpans(token.header[index]?.tokens ?? [], { isBold: true }),
            { text: ': ' },
            ...toSpans(cell.tokens),
          ]);
          return { spans, marker: '•', indentLevel };
        });
      default:
        return [{ spans: toSpans([token]), indentLevel }];
    }
  });
}

/** Reduces `markdown` to styled text, for display and for speech. */
export function parseMarkdown(markdown: string): TextBlock[] {
  return toBlocks(parser.lexer(markdown), 0);
}

export function getBlockText(block: TextBlock): string {
  return block.spans.map((span) => span.text).join('');
}

/** Returns `markdown` as it is displayed, with list markers and no Markdown marks. */
export function toPlainText(markdown: string): string {
  return parseMarkdown(markdown)
    .map((block) => {
      const indent = '  '.repeat(block.indentLevel);
      const prefix = block.marker ? `${indent}${block.marker} ` : `\n${indent}`;
      return prefix + getBlockText(block);
    })
    .join('\n')
    .trim();
}
