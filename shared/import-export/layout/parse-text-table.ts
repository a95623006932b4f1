import { chunk } from 'es-toolkit/array/chunk';
import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';
import Papa from 'papaparse';

import type { Catalog } from '@/shared/catalog/catalog';

import { checkRowCount, ImportError, MAX_TEXT_BYTES } from '../import-error';
import type { Table } from '../import-source';
import {
  CSV_DELIMITERS,
  findCardSeparator,
  findLineSeparator,
  hasQuotedField,
  inferSeparator,
  NO_SEPARATOR,
} from './separators';

const EXCEL_SEPARATOR_LINE = /^sep=(.)\n/;
/** A spreadsheet that saves the file again appends its own delimiters, so the name or character must end the line. */
const ANKI_SEPARATOR_LINE = /^#separator: ?(\w+|[,;|:])$/im;
const ANKI_SEPARATORS = {
  comma: ',',
  semicolon: ';',
  tab: '\t',
  space: ' ',
  pipe: '|',
  colon: ':',
};
const ANKI_METADATA_LINE = /^#(?:deck|guid|notetype|tags) column: ?(\d+)/gm;
const ANKI_HEADER_CELL = /^#[a-z ]+:/;

/** In `abate,lessen, subside`, the first comma ends a field and the second is punctuation. */
const FIELD_WITH_COMMA = /^[^,\n]+,[^\s,"][^,\n]*, /gm;

function findDeclaredSeparator(text: string): string | undefined {
  const ankiValue = ANKI_SEPARATOR_LINE.exec(text)?.[1]?.toLowerCase();
  const [, ankiSeparator] =
    Object.entries(ANKI_SEPARATORS).find(
      ([name, separator]) => ankiValue === name || ankiValue === separator,
    ) ?? [];
  return EXCEL_SEPARATOR_LINE.exec(text)?.[1] ?? ankiSeparator;
}

/** Splits `1. abate 2. candor`. The numbered senses of one word start again at 1, and stay. */
function splitNumberedLine(line: string): string {
  if (!/^\d+[.)]/.test(line)) return line;
  const parts = line.split(/ (?=\d+[.)] ?[a-z])/i);
  const numbers = parts.map((part) => parseInt(part, 10));
  const isAscending = numbers.every((number, index) => number > (numbers[index - 1] ?? -1));
  return isAscending ? parts.join('\n') : line;
}

/** Gives each entry its own line. */
function splitIntoLines(catalog: Catalog, text: string): string {
  if (hasQuotedField(text)) return text;
  const lines = text.replace(/^\d.*/gm, splitNumberedLine);
  if (lines.trim().includes('\n')) return lines;
  const cardSeparator = findCardSeparator(catalog, lines.trim());
  return cardSeparator ? lines.replaceAll(cardSeparator, '\n') : lines;
}

/** Typed lists do not escape quotation marks. After a space, Papa Parse reads one as text. */
function escapeStrayQuotes(text: string, delimiter: string): string {
  const boundary = escapeRegExp(delimiter);
  const quotedField = `"[^"]*(?:""[^"]*)*"(?= *(?:${boundary}|$))`;
  return text.replace(
    new RegExp(`(^|${boundary}) ?(?:(${quotedField})|")`, 'gm'),
    (_, start: string, field: string | undefined) => start + (field ?? '\u00a0"'),
  );
}

function parseDelimitedRows(text: string, delimiter: string): string[][] {
  const rows: string[][] = [];
  Papa.parse<string[]>(escapeStrayQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data }) {
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push(cells);
      checkRowCount(rows.length);
    },
  });
  return rows;
}

/** An entry is a block between blank lines or, if there are none, a pair of lines. */
function parseLineGroups(text: string): string[][] {
  const lines = text
    .trim()
    .split('\n')
    .map((line) => line.trim());
  if (!lines.includes('')) return chunk(lines, 2);
  return lines
    .join('\n')
    .split(/\n{2,}/)
    .map((block) => block.split('\n'));
}

function parseMixedLines(catalog: Catalog, text: string): string[][] {
  return parseDelimitedRows(text, Papa.UNIT_SEP).map((cells) => {
    const line = cells.join('\t');
    const separator = /[\t;|,]/.test(line) ? findLineSeparator(catalog, line) : NO_SEPARATOR;
    return CSV_DELIMITERS.includes(separator) ? parseDelimitedRows(line, separator).flat() : [line];
  });
}

function parseRows(catalog: Catalog, text: string, separator: string): string[][] {
  if (separator === '\n') return parseLineGroups(text);
  if (separator === NO_SEPARATOR) return parseMixedLines(catalog, text);
  return parseDelimitedRows(text, separator);
}

/** Empties the columns in which an Anki export has its deck, ID, note type or tags. */
function clearAnkiMetadata(text: string, rows: string[][]): string[][] {
  const [header = ''] = text.split(/\n[^#]/, 1);
  const columns = new Set(
    Array.from(header.matchAll(ANKI_METADATA_LINE), ([, number]) => Number(number) - 1),
  );
  if (columns.size === 0) return rows;
  return rows.map((cells) =>
    cells.map((cell, index) => (columns.has(index) && !ANKI_HEADER_CELL.test(cell) ? '' : cell)),
  );
}

/** Parses a text list into rows of cells. Throws `ImportError`. */
export function parseTextTable(catalog: Catalog, rawText: string, chosenSeparator?: string): Table {
  if (rawText.length > MAX_TEXT_BYTES) throw new ImportError('text_too_large');
  const text = rawText.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const lines = splitIntoLines(catalog, text.replace(EXCEL_SEPARATOR_LINE, ''));
  const separator =
    chosenSeparator ?? findDeclaredSeparator(text) ?? inferSeparator(catalog, lines);
  const rows = clearAnkiMetadata(text, parseRows(catalog, lines, separator));
  const hasFields = (lines.match(FIELD_WITH_COMMA) ?? []).length > rows.length / 3;
  return { name: '', separator, rows, hasFields };
}
