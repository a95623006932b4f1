export const MAX_IMPORT_BYTES = 5_000_000;
export const MAX_IMPORT_ROWS = 50_000;

const IMPORT_PROBLEM_MESSAGES = {
  too_large: 'This list is larger than 5 MB. Split it into smaller files.',
  too_many_rows: 'This list has more than 50,000 rows. Split it into smaller files.',
  not_text:
    "This isn't a text file that Wordlark can read: it's binary or UTF-16. Export it as “CSV UTF-8” or plain text first.",
  not_utf8:
    "This file isn't UTF-8 text. Save it as “CSV UTF-8” or plain text, or paste the words instead.",
};

/** Its message is written for the learner. */
export class ImportError extends Error {
  constructor(problem: keyof typeof IMPORT_PROBLEM_MESSAGES) {
    super(IMPORT_PROBLEM_MESSAGES[problem]);
  }
}
