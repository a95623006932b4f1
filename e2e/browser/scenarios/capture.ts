import type { Page } from 'playwright-core';

export type CaptureScreen = (name: string) => Promise<void>;

/** Runs `capture` once the current screen says that it is offline, and then reconnects. */
export async function captureOffline(page: Page, capture: () => Promise<void>): Promise<void> {
  await page.context().setOffline(true);
  await page.getByRole('alert').getByText("You're offline").waitFor();
  await capture();
  await page.context().setOffline(false);
}
