import { randomUUID } from 'node:crypto';

import { setUpBothServers } from '@/e2e/support/both-servers';
import {
  expectErrorResponse,
  pullPage,
  signInTestUser,
  type TestClient,
} from '@/e2e/support/test-client';
import { createTimestamp } from '@/e2e/support/test-records';
import { createEmptyProgress, type WordProgress } from '@/shared/progress/word-progress';
import { changeFields } from '@/shared/sync/field-merge';

/** Creates what a device uploads after it has changed `replacedNote` to `note` on `day`. */
function createNoteChange(
  replacedNote: string,
  note: string,
  day: number,
  noteEditId: string = randomUUID(),
): WordProgress {
  const record: WordProgress = { ...createEmptyProgress('abate'), replacedNote };
  return changeFields(record, { note, noteEditId }, createTimestamp(day));
}

describe.each(setUpBothServers())('a note on %s', (_name, createClient) => {
  let client: TestClient;

  beforeEach(async () => {
    ({ client } = await signInTestUser(await createClient()));
  });

  /** Pushes each of `changes` in its own request, and returns the stored record. */
  async function pushChanges(...changes: WordProgress[]): Promise<WordProgress | undefined> {
    for (const change of changes) await client.put('/sync', { progress: [change] });
    return (await pullPage(client)).progress[0];
  }

  it.each([
    ['earlier', 1],
    ['later', 3],
  ])('is joined with one that another device wrote %s', async (_order, day) => {
    const record = await pushChanges(
      createNoteChange('', 'Phone', 2),
      createNoteChange('', 'Tablet', day),
    );

    expect(record?.note).toBe('Phone\n\nTablet');
  });

  it.each(['Tablet', ''])('is replaced with "%s" by a device that had pulled it', async (note) => {
    const record = await pushChanges(
      createNoteChange('', 'Phone', 1),
      createNoteChange('Phone', note, 2),
    );

    expect(record?.note).toBe(note);
  });

  it('is replaced by a later text of the same edit', async () => {
    const editId = randomUUID();

    const record = await pushChanges(
      createNoteChange('', 'Lesen', 1, editId),
      createNoteChange('', 'Lessen', 2, editId),
    );

    expect(record?.note).toBe('Lessen');
  });

  it('is joined once when an upload is repeated', async () => {
    const tabletChange = createNoteChange('', 'Tablet', 2);

    const record = await pushChanges(createNoteChange('', 'Phone', 1), tabletChange, tabletChange);

    expect(record?.note).toBe('Phone\n\nTablet');
  });

  it('is stored without replacedNote', async () => {
    const record = await pushChanges(createNoteChange('Deleted text', 'Phone', 1));

    expect(record).not.toHaveProperty('replacedNote');
  });

  it('can have 4,000 characters', async () => {
    const record = await pushChanges(createNoteChange('', 'x'.repeat(4000), 1));

    expect(record?.note).toHaveLength(4000);
  });

  it('is rejected with 4,001 characters', async () => {
    const progress = [createNoteChange('', 'x'.repeat(4001), 1)];

    expectErrorResponse(await client.put('/sync', { progress }), 400, 'progress.0.note');
  });
});
