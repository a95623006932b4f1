import path from 'node:path';

import { build } from 'esbuild';
import type { Page } from 'playwright-core';

import type * as displayTools from './in-page';

declare global {
  interface Window {
    displayTools: typeof displayTools;
  }
}

/** Defines `window.displayTools` in each document that `page` loads, and applies `fontScale`. */
export async function installDisplayTools(page: Page, fontScale: number): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'in-page/index.ts')],
    bundle: true,
    globalName: 'tools',
    footer: { js: `window.displayTools = tools; tools.emulateFontScale(${fontScale});` },
    write: false,
  });
  await page.addInitScript(outputFiles.map((file) => file.text).join(''));
}
