import { shortenText } from '@/shared/text/shorten-text';

import type { ImportOptions } from './import-source';
import type { Column } from './layout/columns';
import type { Layout } from './layout/infer-layout';
import { toPlainText } from './layout/plain-text';
import { NO_SEPARATOR } from './layout/separators';
import type { AppliedOptions } from './read-source';

const MAX_EXAMPLE_LENGTH = 60;
const EXAMPLE_CELL_COUNT = 3;
const SEPARATOR_LABELS = new Map([
  ['\t', 'Tab'],
  [',', 'Comma'],
  [';', 'Semicolon'],
  [' ', 'Space'],
  ['\n', 'New line'],
  [NO_SEPARATOR, 'Line by line'],
]);

interface LayoutChoice {
  label: string;
  example?: string;
  isSelected: boolean;
  /** All the options that apply once this is chosen. */
  options: ImportOptions;
}

export interface LayoutMenu {
  name: string;
  valueLabel: string;
  choices: LayoutChoice[];
}

function createMenu(name: string, choices: LayoutChoice[], fallbackLabel = 'None'): LayoutMenu {
  return {
    name,
    choices,
    valueLabel: choices.find(({ isSelected }) => isSelected)?.label ?? fallbackLabel,
  };
}

/** 0 gives `A`, and 26 gives `AA`. */
function formatColumnName(index: number): string {
  const prefix = index >= 26 ? formatColumnName(Math.floor(index / 26) - 1) : '';
  return prefix + String.fromCharCode(65 + (index % 26));
}

function listColumnChoices(
  columns: Column[],
  selectedColumn: unknown,
  createOptions: (index: number) => ImportOptions,
): LayoutChoice[] {
  return columns.flatMap(({ index, label, cells }) => {
    const texts = [label, ...cells].filter(Boolean).slice(0, EXAMPLE_CELL_COUNT).map(toPlainText);
    if (texts.length === 0) return [];
    return {
      label: `Column ${formatColumnName(index)}`,
      example: shortenText(texts.join(' · '), MAX_EXAMPLE_LENGTH).replace(/\s+/g, ' '),
      isSelected: index === selectedColumn,
      options: createOptions(index),
    };
  });
}

function createSheetMenu({ sheetNames, sheetIndexes }: AppliedOptions): LayoutMenu {
  const choices: LayoutChoice[] = [
    {
      label: 'All sheets',
      isSelected: sheetIndexes.length === sheetNames.length,
      options: { sheet: 'all' },
    },
    ...sheetNames.map((label, sheet) => ({
      label,
      isSelected: sheetIndexes.length === 1 && sheetIndexes[0] === sheet,
      options: { sheet },
    })),
  ];
  return createMenu('Sheet', choices, `${sheetIndexes.length} of ${sheetNames.length}`);
}

function createSeparatorMenu(selectedSeparator: string, candidates: string[]): LayoutMenu {
  const separators = new Set([selectedSeparator, ...candidates, ' ', '\n', NO_SEPARATOR]);
  const choices = [...separators].map((separator) => ({
    label: SEPARATOR_LABELS.get(separator) ?? `“${separator}”`,
    example: separator === NO_SEPARATOR ? 'Whatever follows the word on each line' : undefined,
    isSelected: separator === selectedSeparator,
    options: { separator },
  }));
  return createMenu('Separator', choices);
}

function createWordMenu(
  { columns, wordColumn }: Layout,
  { sheet, separator }: ImportOptions,
): LayoutMenu {
  const createChoice = (
    value: 'everyCell' | 'everyWord',
    label: string,
    example: string,
  ): LayoutChoice => ({
    label,
    example,
    isSelected: wordColumn === value,
    options: { sheet, separator, wordColumn: value },
  });
  return createMenu('Word', [
    ...listColumnChoices(columns, wordColumn, (index) => ({ sheet, separator, wordColumn: index })),
    createChoice('everyCell', 'Every column', 'Every cell is an entry'),
    createChoice('everyWord', 'Every word', 'Every word is an entry'),
  ]);
}

function createMeaningMenu(
  { columns, wordColumn, entryColumns }: Layout,
  options: ImportOptions,
): LayoutMenu {
  const meaningColumn = entryColumns[0]?.meaning;
  const otherColumns = columns.filter(({ index }) => index !== wordColumn);
  return createMenu('Meaning', [
    ...listColumnChoices(otherColumns, meaningColumn, (index) => ({
      ...options,
      meaningColumn: index,
    })),
    {
      label: 'None',
      isSelected: meaningColumn === undefined,
      options: { ...options, meaningColumn: 'none' },
    },
  ]);
}

/** Returns the menus that apply to a source. A choice resets the menus after its own. */
export function listLayoutMenus(applied: AppliedOptions, options: ImportOptions): LayoutMenu[] {
  const { sheetNames, separator, separatorCandidates, layout } = applied;
  const hasMeaningColumn = layout.entryColumns.length > 0 && layout.columns.length > 1;
  return [
    sheetNames.length > 1 ? [createSheetMenu(applied)] : [],
    separator === undefined ? [] : [createSeparatorMenu(separator, separatorCandidates)],
    [createWordMenu(layout, options)],
    hasMeaningColumn ? [createMeaningMenu(layout, options)] : [],
  ].flat();
}
