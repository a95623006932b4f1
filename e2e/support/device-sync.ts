import { loadAppRuntime } from '@/stores/app-runtime';

import { createSecondDevice, loadAccount, requireAccount } from './account-data';
import { waitForHttpRequests } from './http-requests';
import { syncDevice, type TestDevice } from './test-device';

/** Signs in to the Google test account unless `device` is signed in, and syncs, without a screen. */
export async function signInAndSync(device: TestDevice): Promise<void> {
  const runtime = await loadAppRuntime(device);
  if (!runtime.session.getState().account) await runtime.session.signIn('google');
  await requireAccount(runtime).sync.runSync();
  await runtime.database.flushWrites();
}

/** Signs out without a screen, and lets the revocation request finish. Needs fake timers. */
export async function signOutDevice(device: TestDevice): Promise<void> {
  const { session } = await loadAppRuntime(device);
  await session.signOut();
  await waitForHttpRequests();
}

/** Like `syncDevice`, but a failure is only logged and can end the session. Needs fake timers. */
export async function syncInBackground(device: TestDevice): Promise<void> {
  (await loadAccount(device)).sync.syncInBackground();
  await waitForHttpRequests();
}

/** After the delay that follows a change, syncs each of `devices` twice, so that each has the others' changes. */
export async function syncAllDevices(...devices: TestDevice[]): Promise<void> {
  jest.advanceTimersByTime(2000);
  for (const device of [...devices, ...devices]) await syncDevice(device);
}

/** Syncs `device` and returns the result of `readData`, which must be the same on a second device. */
export async function readSyncedData<Data>(
  device: TestDevice,
  readData: (device: TestDevice) => Promise<Data>,
): Promise<Data> {
  await signInAndSync(device);
  const data = await readData(device);
  expect(await readData(await createSecondDevice(device))).toEqual(data);
  return data;
}
