import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { SPACING } from '@/constants/theme';
import { dumpStorage, loadAccount } from '@/e2e/support/account-data';
import { askQuestion, createAiDevice } from '@/e2e/support/ai-interactions';
import { pressControl, setOnline } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import type { TestDevice } from '@/e2e/support/test-device';

let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 21, 5) });
  device = await createAiDevice();
});

describe('with a question to each assistant', () => {
  beforeEach(async () => {
    const { conversation, database } = await loadAccount(device);
    await conversation.askQuestion('Teach me abate');
    conversation.editInput({ provider: 'B' });
    await conversation.askQuestion('Teach me candor');
    await database.flushWrites();
  });

  it('lists the entries newest first, with provider and date', async () => {
    await renderApp(device, '/ask');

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
    await renderApp(device, '/history');

    await pressControl(/^Teach me candor/);
    fireEvent(screen.getByText('Teach me candor'), 'layout', {
      nativeEvent: { layout: { y: 900 } },
    });

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 900 - SPACING.md });
  });

  it('reopens an entry offline after a restart', async () => {
    await setOnline(device, false);
    await renderApp(device, '/history');

    await pressControl(/^Teach me abate/);

    expect(screen.getByText(/^abate \(verb\)/)).toBeOnTheScreen();
  });
});

it('leaves no text or audio on the device after Clear chat history, even offline', async () => {
  await renderApp(device, '/ask');
  await askQuestion('Teach me abate');
  await pressControl('Recite');
  await setOnline(device, false);
  await renderApp(device, '/settings');

  await pressControl('Clear chat history');
  await pressControl('Clear for good');

  expect(await dumpStorage(device)).not.toContain('Teach me');
  expect(device.audioCache.urisByKey.size).toBe(0);
});
