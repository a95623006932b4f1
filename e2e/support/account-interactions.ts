import { SYNC_DELAY_MS } from '@/hooks/account/use-automatic-sync';

import { advanceTime, openTab, pressControl } from './interactions';
import { renderApp } from './render-app';
import type { TestDevice } from './test-device';

/** Waits for the sync that follows a change. */
export function waitForSync(): Promise<void> {
  return advanceTime(SYNC_DELAY_MS);
}

export async function signInFromSettings(
  providerName: 'Google' | 'Apple' = 'Google',
): Promise<void> {
  await openTab('Settings');
  await pressControl(/^Sign in/);
  await pressControl(`Continue with ${providerName}`);
}

export async function signOutFromSettings(): Promise<void> {
  await openTab('Settings');
  await pressControl('Sign out');
  await pressControl('Sign out');
}

/** Launches the app on `device`, toggles the mark named `label` on a word, and waits for the sync. */
export async function toggleMark(device: TestDevice, wordId: string, label: string): Promise<void> {
  await renderApp(device, `/word/${wordId}`);
  await pressControl(label);
  await waitForSync();
}
