import { screen } from '@testing-library/react-native';

import { waitForSync } from '@/e2e/support/account-interactions';
import { pressControl } from '@/e2e/support/interactions';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import {
  createGuestDevice,
  createSignedInDevice,
  readStoredProgress,
} from '@/e2e/support/test-device';
import { getTestWord } from '@/e2e/support/test-words';

const WORD = getTestWord('petrichor');

it.each([
  ['load', 'No ad available, try later'],
  ['show', "The ad didn't finish, so the word is still locked."],
] as const)('keeps the word locked if %s() fails', async (method, expectedMessage) => {
  const device = await createGuestDevice();
  jest.spyOn(device.ads, method).mockResolvedValue('failed');
  await renderApp(device, '/word/petrichor');

  await pressControl('Watch ad to unlock');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readStoredProgress(device, WORD)).toMatchObject({ unlocked: false });
});

it('syncs an unlock to another device', async () => {
  const device = await createSignedInDevice();
  await renderApp(device, '/word/petrichor');
  await pressControl('Watch ad to unlock');
  await waitForSync();

  await renderApp(await createSignedInDevice({ server: device.server }), '/word/petrichor');

  expect(screen.getByText(WORD.definitions[0])).toBeOnTheScreen();
});

it('leads a guest through sign-in and all_bonus back to the unlocked word', async () => {
  await renderGuestApp('/word/petrichor');

  await pressControl('Get all bonus words');
  await pressControl('Continue with Google');
  await pressControl(/^Get All bonus words for/);
  await pressControl('Back');

  expect(screen.getByText(WORD.definitions[0])).toBeOnTheScreen();
});
