import { screen } from '@testing-library/react-native';

import {
  createSecondDevice,
  dumpStorage,
  loadAccount,
  seedHistory,
} from '@/e2e/support/account-data';
import { toggleMark, waitForSync } from '@/e2e/support/account-interactions';
import { createAiDevice } from '@/e2e/support/ai-interactions';
import { openTab, pressControl, setOnline } from '@/e2e/support/interactions';
import { answerQuestions } from '@/e2e/support/quiz-interactions';
import { setUpRealServer } from '@/e2e/support/real-server';
import { renderApp } from '@/e2e/support/render-app';
import {
  createSignedInDevice,
  createTestDevice,
  seedProgress,
  syncDevice,
} from '@/e2e/support/test-device';
import { getTestWord, GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { loadAppRuntime } from '@/stores/app-runtime';

const server = setUpRealServer();

describe('acceptance check 6: the default quiz count gives that many questions', () => {
  it('generates 15 questions and shows a percentage', async () => {
    const device = await createAiDevice({ server });
    await renderApp(device, '/quiz');
    await openTab('Settings');
    for (let count = 10; count < 15; count += 1) await pressControl('Increase questions per quiz');
    await openTab('Quiz');
    expect(screen.getByLabelText('Questions: 15')).toBeOnTheScreen();

    await pressControl('Generate');
    expect(screen.getByText('Question 1 of 15')).toBeOnTheScreen();

    await answerQuestions(device, 13, 2);
    expect(screen.getByText('13 / 15')).toBeOnTheScreen();
    expect(screen.getByText('87%')).toBeOnTheScreen();
  });
});

describe('acceptance check 7: a source with fewer than four words blocks Generate', () => {
  it('disables Generate for two favorites, and says why', async () => {
    const device = await createAiDevice();
    await seedProgress(device, GRE_STUDY_ORDER.slice(0, 2), { favorite: true });
    await renderApp(device, '/quiz');

    await pressControl('Favorites');

    expect(screen.getByLabelText('Generate')).toBeDisabled();
    expect(screen.getByText('Add at least 4 words to this list')).toBeOnTheScreen();
  });
});

describe('acceptance check 8: Ask AI is disabled offline', () => {
  it('disables the input and shows the offline message', async () => {
    const device = await createAiDevice();
    await renderApp(device);
    await setOnline(device, false);

    await pressControl('Ask AI');

    expect(screen.getByLabelText('Your question')).toBeDisabled();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});

describe('acceptance check 9: cleared history stays cleared', () => {
  it('is empty after a restart and on a second device', async () => {
    const phone = await createAiDevice({ server });
    await seedHistory(phone, ['Teach me abate', 'Teach me candor', 'Teach me laconic']);
    const tablet = await createSecondDevice(phone);
    await renderApp(tablet, '/history');
    expect(screen.getAllByText(/^Teach me/)).toHaveLength(3);

    await renderApp(phone, '/history');
    await pressControl('Clear history');
    await pressControl('Clear for good');

    for (const device of [phone, tablet]) {
      await renderApp(device, '/history');
      expect(screen.getByText('No questions yet')).toBeOnTheScreen();
      expect(await dumpStorage(device)).not.toContain('Teach me');
    }
  });
});

describe('acceptance check 11: a mark appears on a second device', () => {
  it('shows a word mastered on device A after sign-in on device B', async () => {
    const phone = await createSignedInDevice({ server });
    await toggleMark(phone, 'abate', 'Mastered');

    await renderApp(createTestDevice({ server }));
    await pressControl('Continue with Google');

    await openTab('Words');
    expect(screen.getByLabelText('abate, verb, mastered')).toBeOnTheScreen();
  });
});

describe('acceptance check 12, across two devices: Reset mastered syncs', () => {
  it('clears mastered and keeps the favorite on the other device', async () => {
    const phone = await createSignedInDevice({ server });
    const tablet = await createSecondDevice(phone);
    await seedProgress(tablet, [getTestWord('abate')], { mastered: true, favorite: true });
    await syncDevice(tablet);
    await renderApp(phone, '/settings');

    await pressControl('Reset mastered');
    await pressControl('Reset');
    await waitForSync();

    await renderApp(tablet);
    expect(screen.getByLabelText('Mastered: 0')).toBeOnTheScreen();
    await openTab('Words');
    expect(screen.getByLabelText('abate, verb, favorite')).toBeOnTheScreen();
  });
});

describe('Delete account on one device', () => {
  it('returns the other device to sign-in, with nothing of the account stored', async () => {
    const phone = await createSignedInDevice({ server });
    const tablet = await createSecondDevice(phone);
    const { user } = (await loadAccount(tablet)).session;
    await (await loadAppRuntime(phone)).session.deleteAccount();

    await renderApp(tablet);

    expect(screen.getByText('This account was deleted')).toBeOnTheScreen();
    expect(screen.getByLabelText('Continue with Google')).toBeEnabled();
    expect(await dumpStorage(tablet)).not.toContain(user.id);
  });
});
