import { seedHistory } from '@/e2e/support/account-data';
import { answerWord, listStoredReviews, runAfterLaunch } from '@/e2e/support/study-data';
import { createSignedInDevice } from '@/e2e/support/test-device';
import { createQuizSession } from '@/e2e/support/test-records';

import { loadAppRuntime } from './app-runtime';

it('reads the review states at launch, and no review, history entry or quiz', async () => {
  jest.useFakeTimers();
  const device = await createSignedInDevice();
  const quiz = createQuizSession(2);
  await seedHistory(device, ['A private question']);
  await answerWord(device, 'abate', 'miss');
  await runAfterLaunch(device, ({ collections }) => collections.quizSessions.saveRecords([quiz]));
  const [review] = await listStoredReviews(device);
  const connection = await device.sqlite.openDatabase();
  const getAllAsync = jest.spyOn(connection, 'getAllAsync');

  await loadAppRuntime({
    ...device,
    sqlite: { ...device.sqlite, openDatabase: async () => connection },
  });

  const results = await Promise.all(getAllAsync.mock.results.map(({ value }): unknown => value));
  const readText = JSON.stringify(results);
  expect(readText).toContain('missCount');
  expect(readText).not.toContain(review?.id);
  expect(readText).not.toContain('A private question');
  expect(readText).not.toContain(quiz.id);
});
