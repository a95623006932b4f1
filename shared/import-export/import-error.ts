export const MAX_IMPORT_ROWS = 50_000;
export const MAX_TEXT_BYTES = 5_000_000;
export const MAX_ARCHIVE_BYTES = 200_000_000;
export const MAX_INFLATED_BYTES = 50_000_000;
/** Titles, headers and comments do not count toward `MAX_IMPORT_ROWS`. */
export const MAX_TABLE_ROWS = MAX_IMPORT_ROWS + 1000;

const IMPORT_PROBLEM_MESSAGES = {
  text_too_large: 'This list is larger than 5 MB. Split it into smaller files.',
  archive_too_large: 'This file is larger than 200 MB. Export it again without media.',
  content_too_large: 'The text in this file takes more than 50 MB. Split it into smaller files.',
  too_many_rows: 'This list has more than 50,000 rows. Split it into smaller files.',
  unsupported:
    "Wordlark can't read this kind of file. Use text, CSV, Excel (.xlsx), Anki (.apkg) or Kindle's vocab.db, or paste the words.",
  not_unicode:
    "This file isn't UTF-8 text. Save it as “CSV UTF-8” or plain text, or paste the words instead.",
  damaged: 'This file is damaged or incomplete. Download or export it again.',
  encrypted_archive: 'This file is protected by a password. Save a copy without one.',
  compound_file:
    'This file is protected by a password, or is in an old Office format. Save it as .xlsx without a password.',
  empty: 'This list is empty.',
};

/** Its message is written for the learner. */
export class ImportError extends Error {
  constructor(problem: keyof typeof IMPORT_PROBLEM_MESSAGES, options?: ErrorOptions) {
    super(IMPORT_PROBLEM_MESSAGES[problem], options);
  }
}

export function checkRowCount(rowCount: number): void {
  if (rowCount > MAX_TABLE_ROWS) throw new ImportError('too_many_rows');
}
