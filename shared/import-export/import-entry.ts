import type { PartOfSpeech } from '@/shared/catalog/word-schema';

/** What only Wordlark's own export says about a word. */
export interface ExportedState {
  isCustom: boolean;
  favorite: boolean;
  bookmarked: boolean;
  mastered: boolean;
  isSeen: boolean;
  listPositions: { listName: string; position: number }[];
}

/** A term with the file's text about it. A missing text is empty. */
export interface ImportEntry {
  term: string;
  meaning: string;
  sentence: string;
  note: string;
  partOfSpeech: PartOfSpeech | null;
  exportedState?: ExportedState;
  /** True if the learner has refused the word that `term` is a form of. */
  isKeptAsWritten?: boolean;
}

export interface SkippedLine {
  text: string;
  reason: 'header' | 'title' | 'comment' | 'no_term' | 'duplicate' | 'other_sheet' | 'left_out';
}

export type ParsedLine = ImportEntry | SkippedLine;

export interface ListSettings {
  name: string;
  isStudiedFirst: boolean;
}

export function skipRow(cells: string[], reason: SkippedLine['reason']): SkippedLine {
  return { text: cells.filter(Boolean).join(' · '), reason };
}
