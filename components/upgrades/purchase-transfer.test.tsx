import { screen } from '@testing-library/react-native';

import { signInFromSettings, signOutFromSettings } from '@/e2e/support/account-interactions';
import { pressControl } from '@/e2e/support/interactions';
import { setUpRealServer } from '@/e2e/support/real-server';
import { renderApp } from '@/e2e/support/render-app';
import { interceptRoute, respondWithError } from '@/e2e/support/server-faults';
import { createSignedInDevice, type TestDevice } from '@/e2e/support/test-device';

const server = setUpRealServer();
let device: TestDevice;

beforeEach(async () => {
  device = await createSignedInDevice({ server });
  await renderApp(device, '/upgrades');
});

/** Each provider signs in to a different test account. The device starts on Google's. */
async function openUpgradesAs(providerName: 'Google' | 'Apple'): Promise<void> {
  await renderApp(device, '/settings');
  await signOutFromSettings();
  await signInFromSettings(providerName);
  await pressControl('Upgrades');
}

describe("another account's purchase", () => {
  beforeEach(async () => {
    await pressControl(/^Get AI Plus/);
    await openUpgradesAs('Apple');
  });

  it.each([/^Get AI Plus/, 'Restore purchases'])(
    'moves after %s and a confirmation',
    async (label) => {
      await pressControl(label);
      await pressControl('Move to this account');

      expect(screen.getByLabelText('AI Plus: owned')).toBeOnTheScreen();
    },
  );

  it('stays with its owner if the learner declines', async () => {
    await pressControl(/^Get AI Plus/);
    await pressControl('Leave it there');

    await openUpgradesAs('Google');

    expect(screen.getByLabelText('AI Plus: owned')).toBeOnTheScreen();
  });
});

it('grants an unconfirmed purchase to its purchaser, although another account submits it', async () => {
  const restoreRoute = interceptRoute(device, '/entitlements', respondWithError('upstream_failed'));
  await pressControl(/^Get AI Plus/);
  await openUpgradesAs('Apple');
  restoreRoute();

  await renderApp(device, '/upgrades');
  expect(await device.billing.listUnfinishedPurchases()).toEqual([]);

  await openUpgradesAs('Google');
  expect(screen.getByLabelText('AI Plus: owned')).toBeOnTheScreen();
});
