import { screen } from '@testing-library/react-native';

import { askQuestion, createAiDevice } from '@/e2e/support/ai-interactions';
import { pressControl } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import { interceptRoute, respondWithError } from '@/e2e/support/server-faults';
import { createSignedInDevice } from '@/e2e/support/test-device';

const SWITCH_LABEL = /^Share with AI services/;

it('disables Agree until the names of the services have loaded', async () => {
  const device = await createSignedInDevice();
  const restoreRoute = interceptRoute(device, '/usage', respondWithError('service_unavailable'));
  await renderApp(device, '/settings');
  await pressControl(SWITCH_LABEL);
  await screen.findByLabelText('Try again');
  expect(screen.getByLabelText('Agree and continue')).toBeDisabled();

  restoreRoute();
  await pressControl('Try again');

  expect(await screen.findByText(/\(Example AI\)/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Agree and continue')).toBeEnabled();
});

describe('after consent is withdrawn in Settings', () => {
  beforeEach(async () => {
    const device = await createAiDevice();
    await renderApp(device, '/ask');
    await askQuestion('Hello');
    await renderApp(device, '/settings');
    await pressControl(SWITCH_LABEL);
    await renderApp(device, '/history');
    await pressControl(/^Hello/);
  });

  it('a question asks for it again', async () => {
    await askQuestion('Why?');

    expect(screen.getByText('Before you ask')).toBeOnTheScreen();
  });

  it('Recite asks for it again', async () => {
    await pressControl('Turn on Recite');

    expect(screen.getByText('Before you ask')).toBeOnTheScreen();
  });
});
