import { getHeadword } from '@/shared/catalog/localize-word';
import {
  MAX_HEADWORD_LENGTH,
  MAX_MEANING_LENGTH,
  MAX_SENTENCE_LENGTH,
} from '@/shared/my-words/custom-word';
import type { ProgressView } from '@/shared/progress/progress-view';
import { MAX_STORED_NOTE_LENGTH } from '@/shared/progress/word-progress';
import type { Accent } from '@/shared/settings/settings';
import { shortenText } from '@/shared/text/shorten-text';

import { appendToNote, listNoteTexts, type ReadyItem } from './import-changes';
import type { ImportProblem } from './import-problem';
import type { ImportItem } from './match-entries';

export const MAX_ROW_TEXT_LENGTH = 120;

type NoteView = Pick<ProgressView, 'getProgress' | 'isLocked'>;

function describeProblem(problem: ImportProblem): string {
  switch (problem.type) {
    case 'misspelling':
      return `Did you mean ${problem.suggestion.term}?`;
    case 'unseparated_meaning':
      return `Is the word “${problem.suggestion.term}”, and the rest its meaning?`;
    case 'possible_title':
      return 'Looks like a title. Edit it to add it.';
    case 'no_meaning':
      return 'Add a meaning';
    case 'term_too_long':
      return `Shorten it to ${MAX_HEADWORD_LENGTH} characters`;
  }
}

function isShortened(item: ReadyItem, progressView: NoteView, shouldKeepNotes: boolean): boolean {
  const { meaning, sentence } = item.entry;
  const note = appendToNote(
    progressView.getProgress(item.wordId).note,
    listNoteTexts(item, shouldKeepNotes),
  );
  const hasLongField = meaning.length > MAX_MEANING_LENGTH || sentence.length > MAX_SENTENCE_LENGTH;
  return note.length > MAX_STORED_NOTE_LENGTH || (item.status === 'custom' && hasLongField);
}

function describeOrigin(item: ReadyItem, progressView: NoteView): string {
  if (item.status === 'custom') return item.entry.meaning ? 'Your own' : 'From the dictionary';
  if (item.word.isCustom) return 'Already yours';
  return progressView.isLocked(item.word) ? 'Locked bonus word' : '';
}

/** Returns the text of a preview row. Of a catalog entry, it shows only the headword. */
export function describeItem(
  item: ImportItem,
  progressView: NoteView,
  { shouldKeepNotes, accent }: { shouldKeepNotes: boolean; accent: Accent },
): { title: string; subtitle: string } {
  const { term, meaning, note } = item.entry;
  if (item.status === 'toCheck') {
    return {
      title: shortenText(term, MAX_ROW_TEXT_LENGTH),
      subtitle: shortenText(describeProblem(item.problem), MAX_ROW_TEXT_LENGTH),
    };
  }

  const headword =
    item.status === 'custom' ? item.customEntry.headword : getHeadword(item.word, accent);
  const parts = [
    headword.toLowerCase() === term.toLowerCase() ? '' : `From “${term}”`,
    describeOrigin(item, progressView),
    item.status === 'custom' && item.isUnknownWord
      ? 'Not in the dictionary, check the spelling'
      : '',
    isShortened(item, progressView, shouldKeepNotes) ? 'Shortened to fit' : '',
    shortenText(item.status === 'custom' ? item.customEntry.meaning : meaning, MAX_ROW_TEXT_LENGTH),
    shortenText(note, MAX_ROW_TEXT_LENGTH),
  ];
  const lines = parts.flatMap((part) => part.split('\n')).filter(Boolean);
  return { title: headword, subtitle: lines.join(' · ').replace(/\s+/g, ' ') };
}
