import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { signInFromSettings, waitForSync } from '@/e2e/support/account-interactions';
import { enterText, pressControl } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import {
  createGuestDevice,
  createSignedInDevice,
  readStoredProgress,
  seedProgress,
  type TestDevice,
} from '@/e2e/support/test-device';
import { getGreWord } from '@/e2e/support/test-words';

const WORD = getGreWord(0);
let device: TestDevice;

beforeEach(async () => {
  device = await createSignedInDevice();
  await renderApp(device, `/word/${WORD.id}`);
  await enterText('My note', 'Equal voices 🐦');
  await waitForSync();
});

it('shows the note on the back of the card on another device', async () => {
  await renderApp(await createSignedInDevice({ server: device.server }), '/flashcards');

  await pressControl('Flip card');

  expect(screen.getByText('Equal voices 🐦')).toBeOnTheScreen();
});

it('does not cut a joined note that exceeds the limit for typing', async () => {
  await seedProgress(device, [WORD], { note: 'a'.repeat(900) });
  await renderApp(device, `/word/${WORD.id}`);

  await enterText('My note', 'a'.repeat(901));

  expect(await readStoredProgress(device, WORD)).toMatchObject({ note: 'a'.repeat(901) });
});

it("joins a guest's note to the account's", async () => {
  const guest = await createGuestDevice({ server: device.server });
  await seedProgress(guest, [WORD, getGreWord(1)], { note: 'Guest note' });
  await renderApp(guest);

  await signInFromSettings();

  expect(await readStoredProgress(guest, WORD)).toMatchObject({
    note: 'Equal voices 🐦\n\nGuest note',
  });
  expect(await readStoredProgress(guest, getGreWord(1))).toMatchObject({ note: 'Guest note' });
});

it('says that the note is saved', () => {
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('says that the note is not saved while the disk is full', async () => {
  device.sqlite.remainingCommitCount = 0;

  await enterText('My note', 'Two voices');

  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
});

it('dismisses the keyboard on Done', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  fireEvent(screen.getByLabelText('My note'), 'focus');

  await pressControl('Done');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('drops the characters that the server would reject', async () => {
  await enterText('My note', 'Cut\0 off \ud83d');

  expect(await readStoredProgress(device, WORD)).toMatchObject({ note: 'Cut off ' });
});
