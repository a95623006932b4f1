import { execFileSync } from 'node:child_process';
import path from 'node:path';

import express from 'express';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import { listenOnLoopback, type LoopbackServer } from '@/dev/loopback-server';

/** Exports the Expo project in `projectDirectory` for the web, and serves it on a free port. */
export async function servePreview(
  projectDirectory: string,
  mode: 'development' | 'production',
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

export function openPhonePage(
  browser: Browser,
  options: BrowserContextOptions = {},
): Promise<Page> {
  return browser.newPage({ viewport: { width: 390, height: 844 }, ...options });
}

/** Clicks the frontmost control whose accessible name is `name`. */
export async function clickControl(page: Page, name: string | RegExp): Promise<void> {
  const findByRole = (role: 'button' | 'radio' | 'switch' | 'tab'): ReturnType<Page['getByRole']> =>
    page.getByRole(role, { name, exact: true });
  await findByRole('button')
    .or(findByRole('radio'))
    .or(findByRole('switch'))
    .or(findByRole('tab'))
    .last()
    .click();
}

/** Presses the mouse in the middle of the page and moves it, without releasing it. */
export async function startDrag(page: Page, offsetX: number, offsetY = 0): Promise<void> {
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.down();
  await page.mouse.move(width / 2 + offsetX, height / 2 + offsetY, { steps: 12 });
}
