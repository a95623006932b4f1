import { skipRow, type ExportedState, type ListSettings, type ParsedLine } from '../import-entry';
import type { Table } from '../import-source';
import {
  COLUMNS_PREFIX,
  FORMULA_START,
  LIST_MARKER,
  STUDY_FIRST_FLAG,
  type ExportColumn,
} from './export-format';
import { isCommentRow } from '../layout/header';
import { parsePartOfSpeech } from '../layout/split-cell';

const REQUIRED_COLUMNS: ExportColumn[] = ['Front', 'favorite', 'bookmarked', 'mastered', 'seen'];
const COLUMNS_BY_V1_LABEL = new Map<string, ExportColumn>([
  ['word', 'Front'],
  ['definition', 'Back'],
]);

export interface ExportTable {
  labels: string[];
  lists: ListSettings[];
  rows: string[][];
}

function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}

/** Returns `null` unless Wordlark exported `table`. */
export function parseExportTable({ rows }: Table): ExportTable | null {
  const headerIndex = rows.findIndex((cells) => !isCommentRow(cells));
  const labels = (rows[headerIndex] ?? []).map(
    (label) => COLUMNS_BY_V1_LABEL.get(label) ?? label.replace(COLUMNS_PREFIX, ''),
  );
  if (!REQUIRED_COLUMNS.every((column) => labels.includes(column))) return null;

  const lists = rows
    .slice(0, headerIndex)
    .flatMap(([marker, name, flag]) =>
      marker === LIST_MARKER && name
        ? [{ name: unescapeFormula(name), isStudiedFirst: flag === STUDY_FIRST_FLAG }]
        : [],
    );
  return { labels, lists, rows: rows.slice(headerIndex + 1) };
}

/** A name that was typed into the file has no position, and goes last. */
function parseListPositions(cell: string): ExportedState['listPositions'] {
  const lines = cell.split('\n').map((line) => line.trim());
  return lines.filter(Boolean).map((line) => {
    const suffix = / #(\d+)$/.exec(line);
    return {
      listName: line.slice(0, suffix?.index),
      position: suffix ? Number(suffix[1]) : Number.MAX_SAFE_INTEGER,
    };
  });
}

/** Takes each cell as it is, so that nothing in a learner's text is read as markup. */
export function readExportRow(cells: string[], { labels }: ExportTable): ParsedLine {
  const getText = (column: ExportColumn): string =>
    unescapeFormula(cells[labels.indexOf(column)] ?? '');
  const isSet = (column: ExportColumn): boolean => getText(column) === 'yes';
  if (!getText('Front')) return skipRow(cells, 'no_term');
  return {
    term: getText('Front'),
    meaning: getText('Back'),
    partOfSpeech: parsePartOfSpeech(getText('part of speech')),
    sentence: getText('sentence'),
    note: getText('note'),
    exportedState: {
      isCustom: isSet('own word'),
      favorite: isSet('favorite'),
      bookmarked: isSet('bookmarked'),
      mastered: isSet('mastered'),
      isSeen: isSet('seen'),
      listPositions: parseListPositions(getText('lists')),
    },
  };
}
