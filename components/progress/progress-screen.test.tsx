import { screen } from '@testing-library/react-native';

import { signInFromSettings, waitForSync } from '@/e2e/support/account-interactions';
import { answerPlanCards, getCardHeadword } from '@/e2e/support/deck-interactions';
import { pressControl } from '@/e2e/support/interactions';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import { createSignedInDevice, type TestDevice } from '@/e2e/support/test-device';
import { getGreWord } from '@/e2e/support/test-words';

describe('after one correct answer at 23:50 and one miss at 00:10', () => {
  let device: TestDevice;

  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 7, 23, 50) });
    device = await renderGuestApp('/study');
    await answerPlanCards('Got it');
    jest.setSystemTime(new Date(2027, 0, 8, 0, 10));
    await answerPlanCards('Again');
    await renderApp(device, '/progress');
  });

  it('counts two study days', () => {
    expect(screen.getByLabelText('Day streak: 2')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^January [78], studied$/)).toHaveLength(2);
  });

  it('shows the expected recall', () => {
    expect(screen.getByLabelText('Expected recall: 97%')).toBeOnTheScreen();
  });

  it('shows the reviews ahead', () => {
    expect(screen.getAllByLabelText(/^(Friday|Saturday): 1 review$/)).toHaveLength(2);
  });

  it('studies the missed word', async () => {
    await pressControl('Study these words');

    expect(getCardHeadword()).toBe(getGreWord(1).headword);
  });

  it('shows the same on another device once the guest has signed in', async () => {
    await renderApp(device);
    await signInFromSettings();
    await waitForSync();

    await renderApp(await createSignedInDevice({ server: device.server }), '/progress');

    expect(screen.getByLabelText('Day streak: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Words started: 2')).toBeOnTheScreen();
  });
});
