import fc from 'fast-check';

import { createProgress, createTimestamp } from '@/e2e/support/test-records';
import { changeFields } from '@/shared/sync/field-merge';

import { joinNotes, mergeProgressChange, rebaseProgressChange } from './note-merge';
import { MAX_STORED_NOTE_LENGTH, wordProgressSchema, type WordProgress } from './word-progress';

const SYNCED = createProgress('abate', { note: 'synced' }, createTimestamp(1));

function editNote(base: WordProgress, note: string, day: number, noteEditId = note): WordProgress {
  const record = { ...base, replacedNote: base.note };
  return changeFields<WordProgress>(record, { note, noteEditId }, createTimestamp(day));
}

describe('joinNotes', () => {
  it.each([
    ['two different notes', 'rebate', 'lessen', 'rebate\n\nlessen'],
    ['a note and its extension', 'rebate', 'rebate: pay less', 'rebate: pay less'],
    ['a note and an empty one', 'rebate', '', 'rebate'],
  ])('joins %s', (_description, first, second, expectedNote) => {
    expect(joinNotes(first, second)).toBe(expectedNote);
  });

  it('gives a storable note if the limit falls inside an emoji', () => {
    const note = joinNotes('a'.repeat(MAX_STORED_NOTE_LENGTH - 3), '🐦');

    expect(wordProgressSchema.safeParse({ ...SYNCED, note }).success).toBe(true);
  });
});

describe('mergeProgressChange', () => {
  it('replaces the text that the edit started from', () => {
    expect(mergeProgressChange(SYNCED, editNote(SYNCED, 'phone', 2)).note).toBe('phone');
  });

  it('replaces an earlier upload of the same edit', () => {
    const stored = mergeProgressChange(SYNCED, editNote(SYNCED, 'memroy', 2, 'edit'));

    expect(mergeProgressChange(stored, editNote(SYNCED, 'memory', 3, 'edit')).note).toBe('memory');
  });

  it('keeps an older edit if the note has since been changed and changed back', () => {
    const stored = createProgress('abate', { note: 'synced' }, createTimestamp(9));

    expect(mergeProgressChange(stored, editNote(SYNCED, 'phone', 2)).note).toContain('phone');
  });

  it('lets the last writer win for a record without replacedNote', () => {
    const change = createProgress('abate', { note: 'version 1.0' }, createTimestamp(2));

    expect(mergeProgressChange(SYNCED, change).note).toBe('version 1.0');
  });

  it('does not store the replaced text', () => {
    expect(mergeProgressChange(SYNCED, editNote(SYNCED, '', 2))).not.toHaveProperty('replacedNote');
  });

  it('keeps each concurrent text once, whatever the order and repetition of the uploads', () => {
    const edits = ['phone', 'tablet', 'laptop'].map((note, index) =>
      editNote(SYNCED, note, 2 + index),
    );
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...edits), { minLength: 1 }), (uploads) => {
        const { note } = uploads.reduce(mergeProgressChange, SYNCED);

        expect(note.split('\n\n').sort()).toEqual(
          [...new Set(uploads.map((edit) => edit.note))].sort(),
        );
      }),
      { seed: 20_270_108 },
    );
  });
});

describe('rebaseProgressChange', () => {
  it('gives a change that the server accepts without joining again', () => {
    const pulled = mergeProgressChange(SYNCED, editNote(SYNCED, 'tablet', 3));

    const change = rebaseProgressChange(pulled, editNote(SYNCED, 'phone', 2));

    expect(mergeProgressChange(pulled, change).note).toBe('tablet\n\nphone');
  });
});
