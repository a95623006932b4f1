import { randomUUID } from 'node:crypto';

import { setUpBothServers } from '@/e2e/support/both-servers';
import {
  expectErrorResponse,
  pullPage,
  signInTestUser,
  type TestClient,
} from '@/e2e/support/test-client';
import { createPlanDay } from '@/e2e/support/test-plan-overview';
import { createTestSession, findTestQuestion } from '@/e2e/support/test-questions';
import {
  createManyProgressRecords,
  createProgress,
  createQuizSession,
  createTimestamp,
} from '@/e2e/support/test-records';
import { setAnswer } from '@/shared/quiz/practice-transitions';
import { DEFAULT_SETTINGS } from '@/shared/settings/settings';
import { changeFields } from '@/shared/sync/field-merge';

const FAVORITE = createProgress('abate', { favorite: true }, createTimestamp(2));

describe.each(setUpBothServers())('/sync on %s', (_name, createClient) => {
  let client: TestClient;

  beforeEach(async () => {
    ({ client } = await signInTestUser(await createClient()));
  });

  it('returns empty collections for a new account', async () => {
    expect(await pullPage(client)).toMatchObject({
      customWords: [],
      lists: [],
      listMembers: [],
      progress: [],
      reviews: [],
      studyDays: [],
      quizSessions: [],
      practiceSessions: [],
      questionResults: [],
      aiQueries: [],
      settings: null,
      resets: {},
      historyClearedAt: null,
      hasMore: false,
    });
  });

  it('keeps concurrent changes to different fields of one word', async () => {
    await client.put('/sync', { progress: [FAVORITE] });
    await client.put('/sync', { progress: [createProgress('abate', { mastered: true })] });

    expect((await pullPage(client)).progress).toMatchObject([
      { favorite: true, mastered: true, updatedAt: FAVORITE.updatedAt },
    ]);
  });

  it('merges two records for one word in the same request', async () => {
    await client.put('/sync', {
      progress: [FAVORITE, createProgress('abate', { mastered: true })],
    });

    expect((await pullPage(client)).progress).toMatchObject([{ favorite: true, mastered: true }]);
  });

  it('dates every field of a record without fieldUpdatedAt at its updatedAt', async () => {
    const { fieldUpdatedAt, ...laterRecord } = createProgress(
      'abate',
      { mastered: true },
      createTimestamp(3),
    );

    await client.put('/sync', { progress: [FAVORITE, laterRecord] });

    expect((await pullPage(client)).progress).toMatchObject([{ favorite: false, mastered: true }]);
  });

  it('compares timestamps with offsets as instants', async () => {
    const earlierRecord = createProgress('abate', { favorite: false }, '2025-01-02T05:00:00+05:30');

    await client.put('/sync', { progress: [FAVORITE, earlierRecord] });

    expect((await pullPage(client)).progress).toMatchObject([{ favorite: true }]);
  });

  it('clamps a future timestamp to serverTime', async () => {
    const record = createProgress('abate', { favorite: true }, '2999-01-01T00:00:00Z');

    const { data } = await client.put<{ serverTime: string }>('/sync', { progress: [record] });

    expect((await pullPage(client)).progress).toMatchObject([{ updatedAt: data.serverTime }]);
  });

  it('clears marks from before a reset, even those that arrive after it', async () => {
    await client.put('/sync', { resets: { favorite: createTimestamp(3) } });
    const laterMark = createProgress('laconic', { favorite: true }, createTimestamp(4));

    await client.put('/sync', { progress: [FAVORITE, laterMark] });

    expect((await pullPage(client)).progress).toMatchObject([
      { wordId: 'abate', favorite: false },
      { wordId: 'laconic', favorite: true },
    ]);
  });

  it('merges settings by field', async () => {
    await client.put('/sync', {
      settings: changeFields(DEFAULT_SETTINGS, { theme: 'dark' }, createTimestamp(1)),
    });
    await client.put('/sync', {
      settings: changeFields(DEFAULT_SETTINGS, { voice: 3 }, createTimestamp(2)),
    });

    expect((await pullPage(client)).settings).toMatchObject({ theme: 'dark', voice: 3 });
  });

  it('keeps the copy of a quiz session that has more answers', async () => {
    const session = createQuizSession(3);

    await client.put('/sync', { quizSessions: [session] });
    await client.put('/sync', {
      quizSessions: [createQuizSession(2, createTimestamp(9), session.id)],
    });

    expect((await pullPage(client)).quizSessions).toMatchObject([session]);
  });

  it('merges the answers of a practice session question by question', async () => {
    const question = findTestQuestion('toefl-complete-the-words');
    const session = createTestSession('exam', [question, question]);

    for (const index of [0, 1]) {
      const copy = setAnswer(session, index, [[`text ${index}`]], createTimestamp(index));
      await client.put('/sync', { practiceSessions: [copy] });
    }

    expect((await pullPage(client)).practiceSessions).toMatchObject([
      { items: [{ answer: [['text 0']] }, { answer: [['text 1']] }] },
    ]);
  });

  it('returns only the records changed after the cursor', async () => {
    await client.put('/sync', { progress: [FAVORITE] });
    const { cursor } = await pullPage(client);

    await client.put('/sync', {
      progress: [FAVORITE, createProgress('laconic', { mastered: true })],
    });

    expect((await pullPage(client, cursor)).progress).toMatchObject([{ wordId: 'laconic' }]);
  });

  it('ignores a userId in the body', async () => {
    const otherUser = await signInTestUser(client);

    await client.put('/sync', { progress: [{ ...FAVORITE, userId: otherUser.user.id }] });

    expect((await pullPage(otherUser.client)).progress).toEqual([]);
  });

  it("does not change another user's quiz session with the same ID", async () => {
    const otherUser = await signInTestUser(client);
    const session = createQuizSession(1);
    await otherUser.client.put('/sync', { quizSessions: [session] });

    await client.put('/sync', {
      quizSessions: [createQuizSession(5, createTimestamp(1), session.id)],
    });

    expect((await pullPage(otherUser.client)).quizSessions).toMatchObject([session]);
  });

  it.each([
    ['progress.1.wordId', { progress: [FAVORITE, { ...FAVORITE, wordId: 'a\0b' }] }],
    ['progress.0.favorite', { progress: [{ ...FAVORITE, favorite: 'yes' }] }],
    ['progress.0.updatedAt', { progress: [{ ...FAVORITE, updatedAt: '2025-02-30T00:00:00Z' }] }],
    ['progress.0.seenAt', { progress: [{ ...FAVORITE, seenAt: '0000-01-01T00:00:00Z' }] }],
    ['progress: A request holds at most 1000', { progress: createManyProgressRecords(1001) }],
    [
      'studyDays.0.formatCounts',
      {
        progress: [FAVORITE],
        studyDays: [
          {
            ...createPlanDay(0, 1, 1),
            id: randomUUID(),
            formatCounts: { 'a\0b': { answerCount: 1, credit: 1 } },
          },
        ],
      },
    ],
    ['resets.mastered', { progress: [FAVORITE], resets: { mastered: 'yesterday' } }],
    [
      'settings.defaultQuizCount',
      { progress: [FAVORITE], settings: { ...DEFAULT_SETTINGS, defaultQuizCount: 31 } },
    ],
    [
      'quizSessions.0.status',
      { progress: [FAVORITE], quizSessions: [{ ...createQuizSession(0), status: 'lost' }] },
    ],
  ])('rejects a request with "%s" and stores none of it', async (expectedMessage, body) => {
    expectErrorResponse(await client.put('/sync', body), 400, expectedMessage);
    expect((await pullPage(client)).progress).toEqual([]);
  });

  it.each(['-1', 'abc', '1'.repeat(30)])('rejects the cursor %s', async (cursor) => {
    expectErrorResponse(await client.get('/sync', { params: { cursor } }), 400, 'cursor');
  });

  it('never moves historyClearedAt back', async () => {
    await client.delete('/history', { params: { createdBefore: createTimestamp(5) } });
    await client.delete('/history', { params: { createdBefore: createTimestamp(4) } });

    expect((await pullPage(client)).historyClearedAt).toBe(createTimestamp(5));
  });

  it('rejects an impossible createdBefore', async () => {
    const params = { createdBefore: '2025-13-01T00:00:00Z' };

    expectErrorResponse(await client.delete('/history', { params }), 400, 'createdBefore');
  });
});
