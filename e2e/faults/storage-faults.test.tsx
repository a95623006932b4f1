import { screen } from '@testing-library/react-native';

import { askQuestion, createAiDevice } from '@/e2e/support/ai-interactions';
import { advanceTime, pressControl } from '@/e2e/support/interactions';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import {
  createGuestDevice,
  createSignedInDevice,
  readStoredProgress,
  seedProgress,
  type TestDevice,
} from '@/e2e/support/test-device';
import { getGreWord, getTestWord, GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { WRITE_RETRY_DELAY_MS } from '@/services/storage/device-database';

let device: TestDevice;

describe('a full disk', () => {
  beforeEach(async () => {
    device = await renderGuestApp('/word/abate');
    device.sqlite.remainingCommitCount = 0;
    await pressControl('Favorite');
  });

  it('says that the change is not saved, and keeps it on screen', () => {
    expect(screen.getByText(/changes aren't saved yet/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Favorite')).toBeChecked();
  });

  it('saves the change and removes the message once there is space', async () => {
    device.sqlite.remainingCommitCount = Infinity;

    await advanceTime(WRITE_RETRY_DELAY_MS);

    expect(await readStoredProgress(device, getTestWord('abate'))).toMatchObject({
      favorite: true,
    });
    expect(screen.queryByText(/changes aren't saved yet/)).toBeNull();
  });
});

describe('a corrupt installation record', () => {
  it('does not sign the learner out', async () => {
    device = await createSignedInDevice();
    device.storage.values.set('installation/0', '{');

    await renderApp(device, '/settings');

    expect(screen.getByText('ada@example.com')).toBeOnTheScreen();
  });
});

describe('a history shard that is unreadable for one launch', () => {
  it('leaves no change waiting once it is readable again', async () => {
    device = await createAiDevice();
    await renderApp(device, '/ask');
    await askQuestion('Hello');
    const [key = '', intactValue = ''] =
      [...device.storage.values].find(([key]) => key.includes('/aiQueries/')) ?? [];
    device.storage.values.set(key, '{');
    await renderApp(device);
    device.storage.values.set(key, intactValue);

    await renderApp(device, '/settings');

    expect(screen.getByText('No changes waiting')).toBeOnTheScreen();
  });
});

describe('a corrupt shard', () => {
  const SHARD_KEY = 'guest/progress/0';
  const TRUNCATED_JSON = '{"version":1,"data":[{"rec';

  beforeEach(async () => {
    device = await createGuestDevice();
    await seedProgress(device, GRE_STUDY_ORDER.slice(0, 120), { mastered: true });
  });

  it.each([
    ['truncated JSON', TRUNCATED_JSON],
    ['a value that fails validation', '{"version":1,"data":[{"record":7}]}'],
    ['an unknown format version', '{"version":99,"data":[]}'],
  ])('reports %s and loads the other shards', async (_description, value) => {
    device.storage.values.set(SHARD_KEY, value);

    await renderApp(device);

    expect(screen.getByText(/couldn't be read/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Mastered: 70')).toBeOnTheScreen();
  });

  it('is not overwritten by a new mark on one of its words', async () => {
    device.storage.values.set(SHARD_KEY, TRUNCATED_JSON);

    await seedProgress(device, [getGreWord(0)], { favorite: true });

    expect(device.storage.values.get(SHARD_KEY)).toBe(TRUNCATED_JSON);
    expect(await readStoredProgress(device, getGreWord(0))).toMatchObject({ favorite: true });
  });

  it('merges with later marks if it becomes readable again', async () => {
    const intactValue = device.storage.values.get(SHARD_KEY) ?? '';
    device.storage.values.set(SHARD_KEY, TRUNCATED_JSON);
    await seedProgress(device, [getGreWord(0)], { favorite: true });

    device.storage.values.set(SHARD_KEY, intactValue);

    expect(await readStoredProgress(device, getGreWord(0))).toMatchObject({
      favorite: true,
      mastered: true,
    });
  });

  it('is not reported again after the message is dismissed', async () => {
    device.storage.values.set(SHARD_KEY, TRUNCATED_JSON);
    await renderApp(device);
    await pressControl('OK');

    await renderApp(device);

    expect(screen.queryByText(/couldn't be read/)).toBeNull();
  });
});
