import { sumBy } from 'es-toolkit/math/sumBy';

import type { Catalog } from '@/shared/catalog/catalog';

import { parseExportTable, readExportRow } from './export/read-export';
import { skipRow, type ListSettings, type ParsedLine } from './import-entry';
import { checkRowCount, ImportError } from './import-error';
import type { ImportOptions, ImportSource, Table } from './import-source';
import { inferLayout, type Layout } from './layout/infer-layout';
import { parseTextTable } from './layout/parse-text-table';
import { readRow } from './layout/read-row';
import { countCatalogWords } from './layout/sample';
import { listSeparatorCandidates } from './layout/separators';
import { processInBatches, type ReportProgress } from './report-progress';

const MIN_CATALOG_WORD_FRACTION = 0.3;

/** How a list was read, for the controls that change it. */
export interface AppliedOptions {
  sheetNames: string[];
  sheetIndexes: number[];
  /** Only text has one. */
  separator?: string;
  separatorCandidates: string[];
  /** The layout of the first selected sheet. */
  layout: Layout;
}

export type SourceFormat =
  { type: 'list'; appliedOptions: AppliedOptions } | { type: 'export'; lists: ListSettings[] };

interface Sheet {
  index: number;
  table: Table;
  layout: Layout;
}

/** False for a cover sheet or a sheet of instructions. */
function isWordSheet(catalog: Catalog, { table, layout }: Sheet): boolean {
  const cells = layout.columns.find(({ index }) => index === layout.wordColumn)?.cells;
  if (table.hasOnlyEntries || layout.headerIndex !== -1 || !cells) return true;
  return countCatalogWords(catalog, cells) > Math.max(1, MIN_CATALOG_WORD_FRACTION * cells.length);
}

function selectSheets(catalog: Catalog, sheets: Sheet[], choice: ImportOptions['sheet']): Sheet[] {
  if (choice !== undefined)
    return sheets.filter(({ index }) => choice === 'all' || choice === index);
  const wordSheets = sheets.filter((sheet) => isWordSheet(catalog, sheet));
  return wordSheets.length > 0 ? wordSheets : sheets;
}

/** Turns every row of `source` into entries or a skipped line. Throws `ImportError`. */
export async function readSource(
  catalog: Catalog,
  source: ImportSource,
  options: ImportOptions,
  reportProgress: ReportProgress,
): Promise<{ lines: ParsedLine[]; format: SourceFormat }> {
  const tables = (
    'text' in source ? [parseTextTable(catalog, source.text, options.separator)] : source.sheets
  ).filter(({ rows }) => rows.length > 0);

  const exportTable = tables[0] && parseExportTable(tables[0]);
  if (exportTable) {
    const lines = await processInBatches(exportTable.rows, reportProgress, (rows) =>
      rows.map((cells) => readExportRow(cells, exportTable)),
    );
    return { lines, format: { type: 'export', lists: exportTable.lists } };
  }

  // The choice of a column must not change which sheets are selected.
  const sheets = tables.map((table, index) => ({
    index,
    table,
    layout: inferLayout(catalog, table, {}),
  }));
  const hasChosenColumn = options.wordColumn !== undefined || options.meaningColumn !== undefined;
  const selectedSheets = selectSheets(catalog, sheets, options.sheet).map((sheet) =>
    hasChosenColumn ? { ...sheet, layout: inferLayout(catalog, sheet.table, options) } : sheet,
  );
  const [firstSheet] = selectedSheets;
  if (!firstSheet) throw new ImportError('empty');
  checkRowCount(sumBy(selectedSheets, ({ table }) => table.rows.length));

  const rowReferences = selectedSheets.flatMap((sheet) =>
    sheet.table.rows.map((_, rowIndex) => ({ sheet, rowIndex })),
  );
  const lines = await processInBatches(rowReferences, reportProgress, (batch) =>
    batch.flatMap(({ sheet, rowIndex }) => readRow(sheet.table, rowIndex, sheet.layout)),
  );
  const sheetIndexes = selectedSheets.map(({ index }) => index);
  const otherLines = tables
    .filter((_, index) => !sheetIndexes.includes(index))
    .flatMap(({ rows }) => rows.map((cells) => skipRow(cells, 'other_sheet')));

  const appliedOptions = {
    sheetNames: tables.map(({ name }) => name),
    sheetIndexes,
    separator: firstSheet.table.separator,
    separatorCandidates: 'text' in source ? listSeparatorCandidates(source.text) : [],
    layout: firstSheet.layout,
  };
  return { lines: lines.concat(otherLines), format: { type: 'list', appliedOptions } };
}
