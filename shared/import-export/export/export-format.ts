/** Anki fills the fields of a note from the columns with their names, here `Front` and `Back`. */
export const EXPORT_COLUMNS = [
  'Front',
  'Back',
  'part of speech',
  'sentence',
  'note',
  'favorite',
  'bookmarked',
  'mastered',
  'seen',
  'own word',
  'lists',
] as const;
export type ExportColumn = (typeof EXPORT_COLUMNS)[number];

export const COLUMNS_PREFIX = '#columns:';
/** The first cell of a header line that defines a list. Anki ignores the line. */
export const LIST_MARKER = '#list:';
export const STUDY_FIRST_FLAG = 'study first';

/**
 * A cell that a spreadsheet would run, or that looks like an escaped one, so that escaping is
 * reversible. Papa Parse's default pattern misses a formula that has a line break.
 */
export const FORMULA_START = /^'*\s*[=+\-@\t\r]/;
