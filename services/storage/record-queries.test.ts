import { createFakeLogger } from '@/dev/fakes/fake-logger';
import { createMemorySqlite } from '@/dev/fakes/memory-sqlite';

import { openDeviceDatabase } from './device-database';
import { hasRecords, selectOwnerIds, selectRecords, type RecordFilter } from './record-queries';
import { buildUpsert } from './record-statements';
import type { SqlExecutor } from './sql-executor';

const SCOPE = { ownerId: 'ada', collection: 'reviews' };
const FIRST = { wordId: 'abate', createdAt: '2027-01-01T00:00:00.000Z' };
const SECOND = { wordId: 'candor', createdAt: '2027-01-02T00:00:00.000Z' };
const OTHER = { wordId: 'abate', createdAt: '2027-01-03T00:00:00.000Z' };

let database: SqlExecutor;

beforeAll(async () => {
  database = await openDeviceDatabase(createMemorySqlite(), createFakeLogger());
  await database.commitStatements([
    buildUpsert(SCOPE, [['1', FIRST]], false),
    buildUpsert(SCOPE, [['2', SECOND]], true),
    buildUpsert({ ...SCOPE, ownerId: 'ben' }, [['1', OTHER]], true),
    buildUpsert({ ...SCOPE, collection: 'progress' }, [['1', OTHER]], true),
  ]);
});

/** Returns the steps of the query plan of `runQuery`, one to a line. */
async function explainQuery(runQuery: (executor: SqlExecutor) => unknown): Promise<string> {
  let steps: { detail: string }[] = [];
  await runQuery({
    ...database,
    async selectRows({ sql, parameters }) {
      steps = await database.selectRows({ sql: `EXPLAIN QUERY PLAN ${sql}`, parameters });
      return [];
    },
  });
  return steps.map((step) => step.detail).join('\n');
}

describe('selectRecords', () => {
  it.each<[RecordFilter, object]>([
    [{ type: 'all' }, { sent: [FIRST], unsent: [SECOND] }],
    [{ type: 'unsent' }, { sent: [], unsent: [SECOND] }],
    [
      { type: 'ids', ids: ['1', '3'] },
      { sent: [FIRST], unsent: [] },
    ],
    [
      { type: 'reviews_of_words', wordIds: ['abate'] },
      { sent: [FIRST], unsent: [] },
    ],
    [
      { type: 'latest', count: 1 },
      { sent: [], unsent: [SECOND] },
    ],
  ])("returns the scope's records that match %j", async (filter, expected) => {
    expect(await selectRecords(database, SCOPE, filter)).toEqual(expected);
  });

  it.each<[RecordFilter, string, RegExp]>([
    [{ type: 'all' }, 'progress', /\((owner_id=\? AND collection|collection=\? AND owner_id)=\?\)/],
    [{ type: 'unsent' }, 'reviews', /\(collection=\? AND owner_id=\? AND is_unsent=\?\)/],
    [{ type: 'ids', ids: ['1'] }, 'quizSessions', /\(owner_id=\? AND collection=\? AND id=\?\)/],
    [{ type: 'reviews_of_words', wordIds: ['abate'] }, 'reviews', /reviews_by_word .*<expr>=\?/],
    [{ type: 'latest', count: 1 }, 'quizSessions', /records_by_creation_time/],
  ])('visits only the rows that match %j', async (filter, collection, expectedSearch) => {
    const plan = await explainQuery((executor) =>
      selectRecords(executor, { ...SCOPE, collection }, filter),
    );

    expect(plan).toMatch(expectedSearch);
    expect(plan).not.toMatch(/SCAN records|TEMP B-TREE/);
  });
});

describe('selectOwnerIds', () => {
  it('returns each owner of the collection once', async () => {
    expect(await selectOwnerIds(database, 'reviews')).toEqual(['ada', 'ben']);
  });

  it("reads only that collection's index entries", async () => {
    expect(await explainQuery((executor) => selectOwnerIds(executor, 'syncState'))).toBe(
      'SEARCH records USING COVERING INDEX records_by_unsent_flag (collection=?)',
    );
  });
});

describe('hasRecords', () => {
  it.each([
    ['ben', true],
    ['guest', false],
  ])('for %s is %s', async (ownerId, expected) => {
    expect(await hasRecords(database, ownerId)).toBe(expected);
  });

  it("reads only that owner's index entries", async () => {
    expect(await explainQuery((executor) => hasRecords(executor, 'guest'))).toMatch(
      /^SEARCH records USING COVERING INDEX \w+ \(owner_id=\?\)$/,
    );
  });
});

it.each([
  ['a NUL character', 'a\0b'],
  ['an unpaired surrogate', 'a\ud800b'],
  ['quotation marks, a backslash and an emoji', '"a" \\ 😀'],
  ['a number with 17 digits', 0.1 + 0.2],
])('stores %s unchanged', async (_description, value) => {
  const emptyDatabase = await openDeviceDatabase(createMemorySqlite(), createFakeLogger());

  await emptyDatabase.commitStatements([buildUpsert(SCOPE, [['1', { value }]], false)]);

  expect((await selectRecords(emptyDatabase, SCOPE, { type: 'all' })).sent).toEqual([{ value }]);
});
