import { execFileSync } from 'node:child_process';
import path from 'node:path';

import express from 'express';
import type { Browser, BrowserContextOptions, Locator, Page } from 'playwright-core';

import { DOUBLE_TAP_TIMEOUT_MS, isDoubleTap, type Tap } from '@/components/ui/double-tap';
import { listenOnLoopback, type LoopbackServer } from '@/dev/loopback-server';
import { dropDatabase } from '@/dev/server/dev-database';
import { spawnServer } from '@/e2e/support/server-process';
import { createTestDatabaseUrl } from '@/e2e/support/test-database';
import { launchChromium } from '@/scripts/chromium';

type BuildMode = 'development' | 'production';

/** Exports the Expo project in `projectDirectory` for the web, and serves it on a free port. */
export async function serveExport(
  projectDirectory: string,
  mode: BuildMode,
): Promise<LoopbackServer> {
  const outputDirectory = path.resolve(projectDirectory, 'dist', mode);
  const exportArguments = ['--platform', 'web', '--output-dir', outputDirectory];
  if (mode === 'development') exportArguments.push('--dev');
  execFileSync('npx', ['expo', 'export', ...exportArguments], {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, NODE_ENV: mode, JEST_WORKER_ID: undefined },
  });

  return listenOnLoopback(
    express()
      .use(express.static(outputDirectory))
      .use((_request, response) => response.sendFile('index.html', { root: outputDirectory })),
  );
}

export interface Preview {
  url: string;
  browser: Browser;
  close: () => Promise<void>;
}

/** Starts the web export, a dev server on a temporary database, and a Chromium that reaches both. */
export async function startPreview(
  mode: BuildMode,
  serverEnvironment: Record<string, string> = {},
): Promise<Preview> {
  const site = await serveExport('dev', mode);
  const databaseUrl = createTestDatabaseUrl();
  const server = await spawnServer({ ...serverEnvironment, DATABASE_URL: databaseUrl });
  // The export has the dev server's default port built in.
  const browser = await launchChromium([
    `--host-resolver-rules=MAP 127.0.0.1:8787 ${new URL(server.url).host}`,
  ]);
  return {
    url: site.url,
    browser,
    async close() {
      await Promise.all([browser.close(), site.close(), server.stopServer()]);
      await dropDatabase(databaseUrl);
    },
  };
}

export function openPhonePage(
  browser: Browser,
  options: BrowserContextOptions = {},
): Promise<Page> {
  return browser.newPage({ viewport: { width: 390, height: 844 }, ...options });
}

/** Waits until `locator` is at rest and uncovered, and returns its center. */
export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  await locator.hover();
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

const lastTapByPage = new WeakMap<Page, Tap>();

/** Clicks `locator`, after a delay if the app would take the click as the end of a double tap. */
export async function clickLocator(locator: Locator): Promise<void> {
  const page = locator.page();
  const { x: pageX, y: pageY } = await getCenter(locator);
  const lastTap = lastTapByPage.get(page);
  const timestamp = Date.now();
  if (lastTap && isDoubleTap(lastTap, { pageX, pageY, timestamp }))
    await page.waitForTimeout(lastTap.timestamp + DOUBLE_TAP_TIMEOUT_MS - timestamp);
  await locator.click();
  lastTapByPage.set(page, { pageX, pageY, timestamp: Date.now() });
}

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch', 'tab'] as const;

/** Clicks the frontmost control whose accessible name is `name`. */
export async function clickControl(page: Page, name: string | RegExp): Promise<void> {
  const locators = CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }));
  await clickLocator(locators.reduce((union, locator) => union.or(locator)).last());
}

/** Presses the mouse in the middle of the page and moves it, without releasing it. */
export async function startDrag(page: Page, offsetX: number, offsetY = 0): Promise<void> {
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.down();
  await page.mouse.move(width / 2 + offsetX, height / 2 + offsetY, { steps: 12 });
}
