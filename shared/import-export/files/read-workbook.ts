import { checkRowCount } from '../import-error';
import type { Table } from '../import-source';
import { scaleProgress, type ReportProgress } from '../report-progress';
import type { Archive } from './archive';
import { parseXml } from './parse-xml';

/** The format does not fix this name, and some programs write `workbook2.xml`. */
const WORKBOOK_ENTRY_NAME = /^xl\/workbook\d*\.xml$/;
/** Empty cells after this column are not stored, so that one distant cell costs no memory. */
const MAX_PADDED_COLUMN_COUNT = 200;

interface Relationship {
  id: string;
  type: string;
  entryName: string;
}

/** Excel writes a control character as `_x000D_`. */
function decodeCellText(text: string): string {
  return text
    .replace(/_x([0-9A-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .replace(/\r\n?/g, '\n');
}

/** `C7` gives 2, and an empty reference gives -1. */
function parseColumnIndex(cellReference: string): number {
  const letters = [...cellReference.replace(/\d+/, '')];
  return letters.reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

export function findWorkbookName({ entryNames }: Archive): string | undefined {
  return entryNames.find((name) => WORKBOOK_ENTRY_NAME.test(name));
}

async function readRelationships(archive: Archive, workbookName: string): Promise<Relationship[]> {
  const relationships: Relationship[] = [];
  await parseXml(archive.inflateEntry(`${workbookName.replace('xl/', 'xl/_rels/')}.rels`), {
    onOpenTag(name, getAttribute) {
      if (name !== 'Relationship') return;
      const target = getAttribute('Target');
      const entryName = target.startsWith('/') ? target.slice(1) : `xl/${target}`;
      relationships.push({ id: getAttribute('Id'), type: getAttribute('Type'), entryName });
    },
  });
  return relationships;
}

async function readSheetNamesById(
  archive: Archive,
  workbookName: string,
): Promise<Map<string, string>> {
  const namesById = new Map<string, string>();
  await parseXml(archive.inflateEntry(workbookName), {
    onOpenTag(name, getAttribute) {
      if (name === 'sheet') namesById.set(getAttribute('id'), getAttribute('name'));
    },
  });
  return namesById;
}

async function readSharedStrings(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<string[]> {
  const strings: string[] = [];
  let textRuns: string[] = [];
  await parseXml(
    bytes,
    {
      onOpenTag(name) {
        if (name === 'si') textRuns = [];
      },
      onCloseTag(name, text) {
        if (name === 't') textRuns.push(text);
        // A phonetic run is a reading aid that the cell does not show.
        else if (name === 'rPh') textRuns.pop();
        else if (name === 'si') strings.push(textRuns.join(''));
      },
    },
    reportProgress,
  );
  return strings;
}

async function readRows(
  bytes: Uint8Array,
  sharedStrings: string[],
  reportProgress: ReportProgress,
): Promise<string[][]> {
  const rows: string[][] = [];
  let cells: string[] = [];
  let cell = { reference: '', type: '', value: '' };

  function getCellText(): string {
    if (cell.type === 's') return sharedStrings[parseInt(cell.value, 10)] ?? '';
    if (cell.type === 'b') return String(cell.value === '1');
    return cell.type === 'e' ? '' : cell.value;
  }

  function appendCell(): void {
    const text = decodeCellText(getCellText()).trim();
    if (!text) return;
    const columnIndex = Math.min(parseColumnIndex(cell.reference), MAX_PADDED_COLUMN_COUNT);
    while (cells.length < columnIndex) cells.push('');
    cells.push(text);
  }

  await parseXml(
    bytes,
    {
      onOpenTag(name, getAttribute) {
        if (name === 'row') cells = [];
        if (name === 'c')
          cell = { reference: getAttribute('r'), type: getAttribute('t'), value: '' };
      },
      onCloseTag(name, text) {
        if (name === 'v' || name === 't') cell.value += text;
        else if (name === 'c') appendCell();
        else if (name === 'row' && cells.length > 0) {
          rows.push(cells);
          checkRowCount(rows.length);
        }
      },
    },
    reportProgress,
  );
  return rows;
}

/** Returns the text of each sheet of an .xlsx file. A formula gives its stored result. */
export async function readWorkbook(
  archive: Archive,
  workbookName: string,
  reportProgress: ReportProgress,
): Promise<Table[]> {
  const relationships = await readRelationships(archive, workbookName);
  const sheetNamesById = await readSheetNamesById(archive, workbookName);
  const stepCount = sheetNamesById.size + 1;

  const stringsPart = relationships.find(({ type }) => type.endsWith('/sharedStrings'));
  const sharedStrings = stringsPart
    ? await readSharedStrings(
        archive.inflateEntry(stringsPart.entryName),
        scaleProgress(reportProgress, 0, stepCount),
      )
    : [];

  const sheets: Table[] = [];
  for (const [sheetId, name] of sheetNamesById) {
    const sheetPart = relationships.find(({ id }) => id === sheetId);
    if (!sheetPart) throw new Error(`The workbook has no relationship with ID "${sheetId}"`);
    const rows = await readRows(
      archive.inflateEntry(sheetPart.entryName),
      sharedStrings,
      scaleProgress(reportProgress, sheets.length + 1, stepCount),
    );
    sheets.push({ name, rows });
  }
  return sheets;
}
