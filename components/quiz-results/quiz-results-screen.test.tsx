import { screen } from '@testing-library/react-native';

import { renderApp } from '@/e2e/support/render-app';
import { accessStoredData, createGuestDevice } from '@/e2e/support/test-device';
import { createQuizSession, createTimestamp } from '@/e2e/support/test-records';

it('charts an old quiz as the last point when it is completed after ten newer ones', async () => {
  const oldSession = {
    ...createQuizSession(5, createTimestamp(20)),
    createdAt: createTimestamp(0),
  };
  const newerSessions = [0, 1, 2, 3, 4, 0, 1, 2, 3, 4].map((score, index) => {
    const createdAt = createTimestamp(index + 1);
    return { ...createQuizSession(5, createdAt), createdAt, score };
  });
  const device = await createGuestDevice();
  await accessStoredData(device, ({ collections }) =>
    collections.quizSessions.saveRecords([oldSession, ...newerSessions]),
  );

  await renderApp(device, `/quizzes/${oldSession.id}`);

  expect(
    screen.getByLabelText(
      'Past scores, oldest first: 20%, 40%, 60%, 80%, 0%, 20%, 40%, 60%, 80%, 100%',
    ),
  ).toBeOnTheScreen();
});
