import { countBy } from 'es-toolkit/array/countBy';
import { maxBy } from 'es-toolkit/array/maxBy';

import type { Catalog } from '@/shared/catalog/catalog';

import { matchTerm } from '../match-term';
import { toPlainText } from './plain-text';
import { countCatalogWords, getFraction, SAMPLE_SIZE } from './sample';
import { MAX_SCANNED_LENGTH, removeListMarker, splitCell } from './split-cell';

export const CSV_DELIMITERS = ['\t', ';', '|', ','];
export const NO_SEPARATOR = '';

const QUOTED_FIELD = /(^|[\t;|,]) ?"[^"]*(?:""[^"]*)*"(?=[\t;|,]|$)/gm;
/** Brackets, a pronunciation, the alternative in `rise / increase - subir`, or a star after a word. Their punctuation separates nothing. */
const ANNOTATION =
  /\([^()]*\)|\[[^[\]]*\]| \/[^/ ][^/]*\/| \/ [a-z]+(?=[\t:]| [-–—=] )|\b\*(?!\S)/g;
const PUNCTUATION = /[\t;|,]| *[-–—:=~@#$%^+*_<>/\\→：，；]+ */g;
/** These also occur inside terms, as in `well-being` and `and/or`. */
const WORD_JOINERS = ['-', '–', '_', '/'];
const MIN_LINE_PAIR_COUNT = 3;
/** Any run of symbols but quotation marks. */
const SYMBOLS =
  /[\t;|,]| ?[!#-&(-+\-./:<-@[-`{}~\u00a1-\u00bf\u2010-\u2015\u2020-\u27bf\u3001\uff01-\uff0f\uff1a-\uff20]+ ?/g;
const MAX_CANDIDATE_COUNT = 8;

export function hasQuotedField(text: string): boolean {
  return text.search(QUOTED_FIELD) !== -1;
}

/** True for `abate v. to lessen` and `abate to lessen`, in which a meaning has begun. */
function hasInlineMeaning(catalog: Catalog, text: string): boolean {
  const { term, meaning } = splitCell(text);
  const [firstWord = ''] = term.split(' ');
  return meaning !== '' || (!matchTerm(catalog, term) && catalog.findWord(firstWord) !== undefined);
}

/** Returns the punctuation that directly follows the first term of `line`. */
export function findLineSeparator(catalog: Catalog, line: string): string {
  const plainText = toPlainText(line.slice(0, MAX_SCANNED_LENGTH));
  const text = removeListMarker(plainText).replace(ANNOTATION, '[]');
  for (const { 0: punctuation, index } of text.matchAll(PUNCTUATION)) {
    const prefix = text.slice(0, index);
    const isInsideTerm =
      WORD_JOINERS.includes(punctuation) && (!catalog.findWord(prefix) || matchTerm(catalog, text));
    if (isInsideTerm) continue;
    const isSentencePunctuation = /^([,;] |[，；])/.test(text.slice(index));
    const isInsideMeaning = isSentencePunctuation
      ? hasInlineMeaning(catalog, prefix)
      : splitCell(prefix).meaning !== '';
    return isInsideMeaning ? NO_SEPARATOR : punctuation;
  }
  return NO_SEPARATOR;
}

function findMostCommon<Value>(values: Value[]): { value?: Value; fraction: number } {
  const candidates = [...new Set(values)].map((value) => ({
    value,
    fraction: getFraction(values, (other) => other === value),
  }));
  return maxBy(candidates, ({ fraction }) => fraction) ?? { fraction: 0 };
}

/** A program writes the same number of delimiters on each line, with no space after them. */
function findRegularDelimiter(lines: string[]): string | undefined {
  const candidates = CSV_DELIMITERS.flatMap((delimiter) => {
    const cellCounts = lines.map(
      (line) => line.replaceAll(`${delimiter} `, '').split(delimiter).length,
    );
    const { value: cellCount = 1, fraction } = findMostCommon(cellCounts);
    return cellCount > 1 && fraction >= 0.8 ? [{ delimiter, fraction }] : [];
  });
  const [best, second] = candidates.sort((left, right) => right.fraction - left.fraction);
  return best?.fraction === second?.fraction ? undefined : best?.delimiter;
}

/** True if words and their meanings are on alternate lines. */
function hasLinePairs(catalog: Catalog, lines: string[]): boolean {
  const termLines = lines.filter((_, index) => index % 2 === 0);
  const meaningLines = lines.filter((_, index) => index % 2 === 1);
  return (
    meaningLines.length >= MIN_LINE_PAIR_COUNT &&
    getFraction(termLines, (line) => splitCell(line).meaning === '') > 0.8 &&
    getFraction(meaningLines, (line) => /[^a-z-]/i.test(splitCell(line).term)) > 0.6 &&
    countCatalogWords(catalog, termLines) > termLines.length / 2
  );
}

/** True for lines like `affect / effect`, where the slash precedes a second word to learn, not a meaning. */
function hasAlternativeWords(catalog: Catalog, lines: string[]): boolean {
  const secondParts = lines.flatMap((line) => line.split(' / ')[1] ?? []);
  return getFraction(secondParts, (part) => catalog.findWord(part) !== undefined) >= 0.5;
}

/** Returns the punctuation that most lines of `text` have after their first term. */
export function inferSeparator(catalog: Catalog, text: string): string {
  const lines = text
    .replace(QUOTED_FIELD, '$1x')
    .split(/\n\s*/, SAMPLE_SIZE)
    .filter((line) => line.trim() !== '' && !line.startsWith('#'))
    .map((line) => line.replace(/&#?\w+;/g, ''));
  // Unlike the other separators, a tab is never punctuation.
  if (getFraction(lines, (line) => line.includes('\t')) >= 0.5) return '\t';
  const delimiter = findRegularDelimiter(lines);
  if (delimiter) return delimiter;
  if (hasLinePairs(catalog, lines)) return '\n';

  const separators = lines.map((line) => findLineSeparator(catalog, line));
  const { value = NO_SEPARATOR } = findMostCommon(separators.filter(Boolean));
  if (value === ' / ' && hasAlternativeWords(catalog, lines)) return NO_SEPARATOR;
  return getFraction(separators, (separator) => separator === value) >= 0.5 ? value : NO_SEPARATOR;
}

/** Returns the most frequent punctuation at the start of `text`, for the learner to choose from. */
export function listSeparatorCandidates(text: string): string[] {
  const symbols = text.slice(0, SAMPLE_SIZE * MAX_SCANNED_LENGTH).match(SYMBOLS) ?? [];
  return Object.entries(countBy([...symbols], (symbol) => symbol))
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(([symbol]) => symbol);
}

/** Quizlet can put every card on one line. Returns the punctuation before the second term. */
export function findCardSeparator(catalog: Catalog, line: string): string | undefined {
  const separator = findLineSeparator(catalog, line);
  if (separator === NO_SEPARATOR || separator === ';') return ';';
  const [, ...innerParts] = line.split(separator, SAMPLE_SIZE).slice(0, -1);
  const candidates = innerParts.map(
    (part) =>
      /([;|]+|[#@~$%^*=/\\]{2,}|[#@~]) ?[^;|#@~$%^*=/\\]+$/.exec(
        part.slice(-MAX_SCANNED_LENGTH),
      )?.[1],
  );
  return findMostCommon(candidates.filter(Boolean)).value;
}
