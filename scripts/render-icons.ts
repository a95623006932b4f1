// Renders the app icons and the splash image from assets/lark.svg.
import { readFileSync } from 'node:fs';

import { THEME_COLORS } from '@/constants/theme';

import { launchChromium } from './chromium';

const { mascotBackground } = THEME_COLORS.light;
const SILHOUETTE_STYLE = 'filter: brightness(0) invert(1)';

/** `larkPercentage` is the lark's width. Android masks an adaptive icon to its central 61%. */
const IMAGES = [
  { name: 'icon', size: 1024, larkPercentage: 76, style: `background: ${mascotBackground}` },
  { name: 'adaptive-icon', size: 1024, larkPercentage: 50, style: '' },
  { name: 'monochrome-icon', size: 1024, larkPercentage: 50, style: SILHOUETTE_STYLE },
  { name: 'notification-icon', size: 96, larkPercentage: 92, style: SILHOUETTE_STYLE },
  {
    name: 'splash-icon',
    size: 1024,
    larkPercentage: 70,
    style: `background: ${mascotBackground}; border-radius: 50%`,
  },
];

async function renderIcons(): Promise<void> {
  const larkSvg = readFileSync('assets/lark.svg', 'utf8');
  const browser = await launchChromium();
  for (const { name, size, larkPercentage, style } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>body { margin: 0 } svg { width: ${larkPercentage}% }</style>
      <div style="display: grid; place-items: center; height: 100vh; ${style}">${larkSvg}</div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
