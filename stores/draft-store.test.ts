import { accessStoredData, createGuestDevice } from '@/e2e/support/test-device';
import { hasRecords } from '@/services/storage/record-queries';

import { loadAppRuntime } from './app-runtime';
import { GUEST_OWNER_ID } from './learner-stores';

it("moves a guest's stored draft into the account at sign-in", async () => {
  const device = await createGuestDevice();
  await accessStoredData(device, ({ drafts }) => drafts.setDraft('feedback', 'Typed'));
  const { session, database } = await loadAppRuntime(device);

  await session.signIn('google');
  await session.getState().account?.sync.runSync();

  expect(session.getState().account?.learner.drafts.getState()).toEqual({ feedback: 'Typed' });
  expect(await hasRecords(database, GUEST_OWNER_ID)).toBe(false);
});
