import { screen } from '@testing-library/react-native';

import { askQuestion, createAiDevice } from '@/e2e/support/ai-interactions';
import { pressControl, setOnline } from '@/e2e/support/interactions';
import { chooseAnswer, startPractice } from '@/e2e/support/quiz-interactions';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import { interceptRoute } from '@/e2e/support/server-faults';
import type { TestDevice } from '@/e2e/support/test-device';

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
  const device = await renderGuestApp('/quiz');
  await startPractice('Exam practice');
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
