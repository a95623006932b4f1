import { screen } from '@testing-library/react-native';

import { askQuestion, createAiDevice } from '@/e2e/support/ai-interactions';
import { enterText, pressControl, setOnline } from '@/e2e/support/interactions';
import { chooseAnswer, seedPractice } from '@/e2e/support/quiz-interactions';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import { interceptRoute } from '@/e2e/support/server-faults';
import { createGuestDevice, type TestDevice } from '@/e2e/support/test-device';

describe('Send feedback with no mail app', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await renderGuestApp('/settings');
    device.mail.hasMailApp = false;
    await pressControl('Send feedback');
    await enterText('Your message', 'More birds, please');
  });

  it('posts the message with the app version', async () => {
    const server = jest.spyOn(device, 'server');

    await pressControl('Send');

    expect(server.mock.lastCall).toMatchObject([
      { url: '/feedback', data: '{"message":"More birds, please","appVersion":"1.2.3"}' },
    ]);
    expect(screen.getByText(/message has been sent/)).toBeOnTheScreen();
  });

  it('keeps the message after a failure and after leaving the screen', async () => {
    await setOnline(device, false);
    await pressControl('Send');
    expect(screen.getByText(/^Couldn't send/)).toBeOnTheScreen();

    await pressControl('Back');
    await pressControl('Send feedback');

    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('More birds, please');
  });
});

describe('the report sheet', () => {
  /** Sends the report of the button with `label`, and returns the request body. */
  async function sendReport(device: TestDevice, label: string): Promise<unknown> {
    const feedbackRoute = jest.fn(device.server);
    interceptRoute(device, '/feedback', feedbackRoute);
    await pressControl(label);
    await pressControl('Send report');
    return feedbackRoute.mock.lastCall?.[0].data;
  }

  it('reports an answer with its question', async () => {
    const device = await createAiDevice();
    await renderApp(device, '/ask');
    await askQuestion('Hello');

    expect(await sendReport(device, 'Report answer')).toMatch(/sample answer.*Question: Hello/);
  });

  it('reports a quiz question with its options and key', async () => {
    const device = await createGuestDevice();
    const quizId = await seedPractice(device, { mode: 'exam' });
    await renderApp(device, `/quizzes/${quizId}`);
    await chooseAnswer(device, 'correct');

    expect(await sendReport(device, 'Report question')).toMatch(
      /Reported question([^|]+\|){5,} Key: /,
    );
  });

  it('reports a word entry', async () => {
    const device = await renderGuestApp('/word/abate');

    expect(await sendReport(device, 'Report word')).toContain('Reported word\\nabate');
  });

  it('stays open if the report fails', async () => {
    const device = await renderGuestApp('/word/abate');
    await setOnline(device, false);

    await sendReport(device, 'Report word');

    expect(screen.getByText(/^Couldn't send your report/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Send report')).toBeEnabled();
  });
});
