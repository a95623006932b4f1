import { screen } from '@testing-library/react-native';

import { pressControl } from '@/e2e/support/interactions';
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

describe('a practice that version 1.0 stored', () => {
  async function renderPractice(answerCount: number, subpath = ''): Promise<void> {
    const session = { ...createQuizSession(answerCount), provider: null };
    const device = await createGuestDevice();
    await accessStoredData(device, ({ collections }) =>
      collections.quizSessions.saveRecords([session]),
    );
    await renderApp(device, `/quizzes/${session.id}${subpath}`);
  }

  it('can be reviewed question by question', async () => {
    await renderPractice(5);

    await pressControl('Review question 2, Correct');
    await pressControl('Next');

    expect(screen.getByText('Review 3 of 5')).toBeOnTheScreen();
    expect(screen.getByText('Explanation 2')).toBeOnTheScreen();
  });

  it('cannot be reviewed through a link before it is completed', async () => {
    await renderPractice(2, '/review?index=4');

    expect(screen.queryByText('Explanation 4')).toBeNull();
  });

  it('can be retried', async () => {
    await renderPractice(5);

    await pressControl('Retry');

    expect(screen.getByText('Question 1 of 5')).toBeOnTheScreen();
  });
});
