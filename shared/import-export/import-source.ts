export interface Table {
  name: string;
  /** Cells are trimmed, and no row is blank. */
  rows: string[][];
  /** The punctuation between the cells of a text list. It can also occur inside a meaning. */
  separator?: string;
  /** True if the cells of a row are known to be the fields of one entry. */
  hasFields?: boolean;
  /** True if no row can be a title, a header or a comment. */
  hasOnlyEntries?: boolean;
}

/** The content of a file, or pasted text. `name` is the default name of its list. */
export type ImportSource = { name: string; text: string } | { name: string; sheets: Table[] };

export type WordColumn = number | 'everyCell' | 'everyWord';

/** The learner's choices. Whatever is absent is inferred. */
export interface ImportOptions {
  sheet?: number | 'all';
  /** An empty string splits each line at its own first punctuation. */
  separator?: string;
  wordColumn?: WordColumn;
  meaningColumn?: number | 'none';
}
