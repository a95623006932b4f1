// Usage: npm run screenshots -- [--width 390] [--height 844] [--theme light|dark]
import { parseArgs } from 'node:util';

import { openPhonePage, startPreview } from './preview';
import { visitEveryScreen } from './screen-tour';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_DELAY_MS = 500;

const { values: options } = parseArgs({
  options: {
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
  },
});

async function takeScreenshots(): Promise<void> {
  const preview = await startPreview('production');

  async function captureTheme(theme: string, themeIndex: number): Promise<void> {
    const page = await openPhonePage(preview.browser, {
      baseURL: preview.url,
      colorScheme: theme === 'dark' ? 'dark' : 'light',
      deviceScaleFactor: 2,
      viewport: { width: Number(options.width), height: Number(options.height) },
    });
    await visitEveryScreen(page, themeIndex === 0 ? 'Google' : 'Apple', async (name) => {
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${theme}/${name}.png` });
    });
  }

  try {
    await Promise.all(options.theme.map(captureTheme));
    console.log(`Screenshots are in ${OUTPUT_DIRECTORY}/`);
  } finally {
    await preview.close();
  }
}

void takeScreenshots();
