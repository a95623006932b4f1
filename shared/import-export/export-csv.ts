import Papa from 'papaparse';

import type { Catalog } from '@/shared/catalog/catalog';
import type { ProgressView } from '@/shared/progress/progress-view';

const COLUMNS = [
  'word',
  'part of speech',
  'definition',
  'favorite',
  'bookmarked',
  'mastered',
  'seen',
  'note',
];
/** Papa Parse's default pattern misses a formula that has a line break. */
const FORMULA_START = /^\s*[=+\-@\t\r]/;

/** Returns a row for each word that has a mark or a note, from A to Z. */
export function listExportRows(catalog: Catalog, view: ProgressView): string[][] {
  return catalog.listWords(null).flatMap((word) => {
    const { favorite, bookmarked, mastered, seenAt, note } = view.getProgress(word.id);
    const marks = [favorite, bookmarked, mastered, seenAt !== null];
    if (!note && !marks.includes(true)) return [];
    const definition = view.isLocked(word) ? '' : word.definitions[0];
    return [
      [
        word.headword,
        word.partOfSpeech ?? '',
        definition,
        ...marks.map((isSet) => (isSet ? 'yes' : 'no')),
        note,
      ],
    ];
  });
}

/** The byte order mark makes Excel read the file as UTF-8. */
export function formatExportCsv(rows: string[][]): string {
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse([COLUMNS, ...rows], { quotes: true, escapeFormulae: FORMULA_START })
  );
}
