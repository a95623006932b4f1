import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { SPACING } from '@/constants/theme';
import {
  signInFromSettings,
  signOutFromSettings,
  waitForSync,
} from '@/e2e/support/account-interactions';
import { askQuestion, createAiDevice } from '@/e2e/support/ai-interactions';
import { pressControl, setOnline } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import { interceptRoute, respondWithError } from '@/e2e/support/server-faults';
import type { TestDevice } from '@/e2e/support/test-device';

let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 21, 5) });
  device = await createAiDevice();
  await renderApp(device, '/ask');
  await askQuestion('Teach me abate');
  await pressControl('Recite');
  await pressControl('Sage');
  await askQuestion('Teach me candor');
});

async function clearFromSettings(): Promise<void> {
  await renderApp(device, '/settings');
  await pressControl('Clear chat history');
  await pressControl('Clear for good');
}

async function expectNoTextOrAudio(): Promise<void> {
  expect(Buffer.from(await device.sqlite.exportFile()).includes('Teach me')).toBe(false);
  expect([...device.storage.values.values()].join()).not.toContain('Teach me');
  expect(device.audioCache.urisByKey.size).toBe(0);
}

it('lists the entries newest first, with provider and date', async () => {
  await pressControl('History');

  expect(
    screen.getAllByLabelText(/^Teach me/).map((row): unknown => row.props.accessibilityLabel),
  ).toEqual([
    'Teach me candor, Sage · Jan 7, 2027, 9:05 PM',
    'Teach me abate, Wren · Jan 7, 2027, 9:05 PM',
  ]);
});

it('scrolls to the tapped question of a thread', async () => {
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  await pressControl('History');

  await pressControl(/^Teach me candor/);
  fireEvent(screen.getByText('Teach me candor'), 'layout', { nativeEvent: { layout: { y: 900 } } });

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 900 - SPACING.md });
});

it('reopens an entry offline after a restart', async () => {
  await setOnline(device, false);
  await renderApp(device, '/history');

  await pressControl(/^Teach me abate/);

  expect(screen.getByText(/^abate \(verb\)/)).toBeOnTheScreen();
});

it('leaves no text or audio on the device after Clear chat history, even offline', async () => {
  await setOnline(device, false);

  await clearFromSettings();

  await expectNoTextOrAudio();
});

it('sends a queued clear before a new question, and keeps that question', async () => {
  const restoreRoute = interceptRoute(device, '/history', respondWithError('service_unavailable'));
  await clearFromSettings();
  await renderApp(device, '/ask');
  restoreRoute();

  await askQuestion('Teach me laconic');

  await renderApp(await createAiDevice({ server: device.server }), '/history');
  expect(screen.getByText(/^Teach me/)).toHaveTextContent('Teach me laconic');
});

it('leaves no text or audio on the device after sign-out', async () => {
  await renderApp(device);

  await signOutFromSettings();

  await expectNoTextOrAudio();
});

it('restores the entries at the next sign-in', async () => {
  await renderApp(device);
  await signOutFromSettings();

  await signInFromSettings();

  await renderApp(device, '/history');
  expect(screen.getAllByText(/^Teach me/)).toHaveLength(2);
});

it('clears a question that was sent before the clear and reaches the server after it', async () => {
  const { server } = device;
  let deliverQuestion = (): void => undefined;
  const delivery = new Promise<void>((resolve) => (deliverQuestion = resolve));
  interceptRoute(device, '/ai/ask', (request) => delivery.then(() => server(request)));
  await askQuestion('Teach me laconic');
  for (const label of ['History', 'Clear history', 'Clear for good']) await pressControl(label);

  deliverQuestion();
  await waitForSync();

  await renderApp(await createAiDevice({ server }), '/history');
  expect(screen.getByText('No questions yet')).toBeOnTheScreen();
});
