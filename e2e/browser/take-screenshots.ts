// Usage: npm run screenshots -- [--width 390] [--height 844] [--theme light|dark]
//   [--font-scale 1] [--output-directory screenshots]
import { parseArgs } from 'node:util';

import { installDisplayTools } from './display-tools';
import { openPhonePage, startPreview } from './preview';
import { visitEveryScreen } from './visit-screens';

const { values: options } = parseArgs({
  options: {
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    'font-scale': { type: 'string', default: '1' },
    'output-directory': { type: 'string', default: 'screenshots' },
  },
});

function parsePositiveOption(name: 'width' | 'height' | 'font-scale'): number {
  const value = Number(options[name]);
  if (value > 0) return value;
  throw new Error(`--${name} must be a positive number, got ${options[name]}`);
}

async function takeScreenshots(): Promise<void> {
  const viewport = { width: parsePositiveOption('width'), height: parsePositiveOption('height') };
  const fontScale = parsePositiveOption('font-scale');
  const preview = await startPreview('production');

  async function captureTheme(theme: string, themeIndex: number): Promise<void> {
    const page = await openPhonePage(preview.browser, {
      baseURL: preview.url,
      colorScheme: theme === 'dark' ? 'dark' : 'light',
      deviceScaleFactor: 2,
      viewport,
    });
    await installDisplayTools(page, fontScale);
    await visitEveryScreen(page, themeIndex === 0 ? 'Google' : 'Apple', async (name) => {
      await page.screenshot({ path: `${options['output-directory']}/${theme}/${name}.png` });
    });
  }

  try {
    await Promise.all(options.theme.map(captureTheme));
    console.log(`Screenshots are in ${options['output-directory']}/`);
  } finally {
    await preview.close();
  }
}

void takeScreenshots();
