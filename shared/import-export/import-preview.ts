import { MAX_STORED_NOTE_LENGTH } from '@/shared/progress/word-progress';

import { skipRow, type ImportEntry, type SkippedLine } from './import-entry';
import { ImportError, MAX_IMPORT_ROWS } from './import-error';
import type { ImportOptions, ImportSource } from './import-source';
import {
  matchEntries,
  type ImportCandidate,
  type ImportItem,
  type MatchContext,
} from './match-entries';
import { readSource, type SourceFormat } from './read-source';
import { processInBatches, scaleProgress, type ReportProgress } from './report-progress';

export interface PreviewContext extends MatchContext {
  reportProgress: ReportProgress;
}

/** Every row of the source is in `items` or in `skippedLines`. */
export interface ImportPreview {
  /** One for each distinct term, in the order of the source. */
  items: ImportItem[];
  skippedLines: SkippedLine[];
  format: SourceFormat;
}

/** Text past the longest field is cut anyway, so it is not searched or extended. */
function joinDistinctTexts(first: string, second: string): string {
  if (first.length > MAX_STORED_NOTE_LENGTH || first.includes(second)) return first;
  return first ? `${first}; ${second}` : second;
}

function mergeEntries(first: ImportEntry, second: ImportEntry): ImportEntry {
  return {
    ...first,
    meaning: joinDistinctTexts(first.meaning, second.meaning),
    note: joinDistinctTexts(first.note, second.note),
    sentence: first.sentence || second.sentence,
  };
}

/** Reads `source` and matches its terms. It stores nothing. Throws `ImportError`. */
export async function buildImportPreview(
  source: ImportSource,
  options: ImportOptions,
  context: PreviewContext,
): Promise<ImportPreview> {
  const { catalog, reportProgress } = context;
  const { lines, format } = await readSource(
    catalog,
    source,
    options,
    scaleProgress(reportProgress, 0, 2),
  );
  if (lines.filter((line) => 'term' in line).length > MAX_IMPORT_ROWS)
    throw new ImportError('too_many_rows');

  const skippedLines: SkippedLine[] = [];
  const entriesById = new Map<string, ImportEntry>();
  for (const line of lines) {
    if ('reason' in line) {
      skippedLines.push(line);
      continue;
    }
    const id = line.term.toLowerCase().normalize();
    const earlierEntry = entriesById.get(id);
    entriesById.set(id, earlierEntry ? mergeEntries(earlierEntry, line) : line);
    if (earlierEntry) skippedLines.push(skipRow([line.term, line.meaning], 'duplicate'));
  }

  const items = await processInBatches(
    Array.from(entriesById, ([id, entry]) => ({ id, entry })),
    scaleProgress(reportProgress, 1, 2),
    (candidates) => matchEntries(candidates, context),
  );
  return { items, skippedLines, format };
}

/** Replaces the entries of the items with these IDs, and matches them again. */
export async function correctItems(
  preview: ImportPreview,
  corrections: ImportCandidate[],
  context: PreviewContext,
): Promise<ImportPreview> {
  const correctedItems = await processInBatches(
    corrections.map(({ id, entry }) => ({ id, entry, isConfirmed: true })),
    context.reportProgress,
    (candidates) => matchEntries(candidates, context),
  );
  const itemsById = new Map(correctedItems.map((item) => [item.id, item]));
  return { ...preview, items: preview.items.map((item) => itemsById.get(item.id) ?? item) };
}

export function leaveOutItem(preview: ImportPreview, { id, entry }: ImportItem): ImportPreview {
  return {
    ...preview,
    items: preview.items.filter((item) => item.id !== id),
    skippedLines: [skipRow([entry.term, entry.meaning], 'left_out'), ...preview.skippedLines],
  };
}

/** True if the learner has accepted, edited or left out an entry. */
export function hasEdits({ items, skippedLines }: ImportPreview): boolean {
  return (
    items.some((item) => item.isConfirmed) ||
    skippedLines.some(({ reason }) => reason === 'left_out')
  );
}

/** Returns the corrections that split every line like `Abate to lessen`. */
export function listSplitCorrections({ items }: ImportPreview): ImportCandidate[] {
  return items.flatMap((item) =>
    item.status === 'toCheck' && item.problem.type === 'unseparated_meaning'
      ? [{ id: item.id, entry: item.problem.suggestion }]
      : [],
  );
}

/** Returns the entries to check that have a meaning, and so can be added as they are. */
export function listCompleteEntries({ items }: ImportPreview): ImportCandidate[] {
  return items.filter(
    (item) =>
      item.status === 'toCheck' &&
      item.entry.meaning !== '' &&
      (item.problem.type === 'misspelling' || item.problem.type === 'possible_title'),
  );
}

export interface ImportCounts {
  catalogWordCount: number;
  customWordCount: number;
  toCheckCount: number;
}

/** Two forms of one word count once. */
export function countItems({ items }: ImportPreview): ImportCounts {
  const catalogWordIds = new Set<string>();
  const customWordIds = new Set<string>();
  let toCheckCount = 0;
  for (const item of items) {
    if (item.status === 'toCheck') toCheckCount += 1;
    else if (item.status === 'custom' || item.word.isCustom) customWordIds.add(item.wordId);
    else catalogWordIds.add(item.wordId);
  }
  return {
    catalogWordCount: catalogWordIds.size,
    customWordCount: customWordIds.size,
    toCheckCount,
  };
}
