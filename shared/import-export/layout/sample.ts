import type { Catalog } from '@/shared/catalog/catalog';

import { matchTerm } from '../match-term';
import { findClozeAnswer, toPlainText } from './plain-text';
import { listWordsInText, MAX_SCANNED_LENGTH, splitCell } from './split-cell';

/** The layout of a list is inferred from this many rows and columns. */
export const SAMPLE_SIZE = 100;
const MAX_SHORT_TEXT_WORD_COUNT = 3;

/** Returns the fraction of `items` that satisfy `predicate`, or 0 if there are none. */
export function getFraction<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  return items.length > 0 ? items.filter(predicate).length / items.length : 0;
}

export function isShortText(text: string): boolean {
  return listWordsInText(text.slice(0, MAX_SCANNED_LENGTH)).length <= MAX_SHORT_TEXT_WORD_COUNT;
}

export function extractTerm(cell: string): string {
  return findClozeAnswer(cell) ?? splitCell(toPlainText(cell)).term;
}

/** Counts the different catalog words among the terms of `cells`. */
export function countCatalogWords(catalog: Catalog, cells: readonly string[]): number {
  return new Set(cells.flatMap((cell) => matchTerm(catalog, extractTerm(cell)) ?? [])).size;
}
