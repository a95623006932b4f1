import { screen } from '@testing-library/react-native';

import { waitForSync } from '@/e2e/support/account-interactions';
import { createAiDevice } from '@/e2e/support/ai-interactions';
import { advanceTime, pressControl } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import { interceptRoute, respondWithError } from '@/e2e/support/server-faults';
import { syncDevice, type TestDevice } from '@/e2e/support/test-device';

const refuseAtLimit = respondWithError('ai_limit_reached');
let device: TestDevice;

beforeEach(async () => {
  device = await createAiDevice();
});

describe('buying AI Plus in the limit sheet', () => {
  it('sends the refused question', async () => {
    const restoreRoute = interceptRoute(device, '/ai/ask', refuseAtLimit);
    await renderApp(device, '/word/abate');
    await pressControl('Mnemonic');
    restoreRoute();

    await pressControl(/^Get AI Plus/);

    expect(await screen.findByText('199 of 200 left today')).toBeOnTheScreen();
  });

  it('generates the refused quiz', async () => {
    const restoreRoute = interceptRoute(device, '/ai/quiz', refuseAtLimit);
    await renderApp(device, '/quiz');
    await pressControl('Generate');
    restoreRoute();

    await pressControl(/^Get AI Plus/);

    expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
  });
});

it('Generate at the limit stores no quiz, even if a sync precedes the refusal', async () => {
  let sendRefusal = (): void => undefined;
  interceptRoute(
    device,
    '/ai/quiz',
    (request) =>
      new Promise((resolve) => {
        sendRefusal = () => resolve(refuseAtLimit(request));
      }),
  );
  await renderApp(device, '/quiz');
  await pressControl('Generate');
  await waitForSync();
  sendRefusal();
  await advanceTime(0);
  await pressControl("I'll wait");

  await syncDevice(device);
  for (const syncedDevice of [device, await createAiDevice({ server: device.server })]) {
    await renderApp(syncedDevice, '/quizzes');
    expect(screen.getByText('No quizzes yet')).toBeOnTheScreen();
  }
});
