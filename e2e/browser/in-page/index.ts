// The modules in this directory run in the browser.
export { findClippedText } from './clipped-text';
export { findControlViolations } from './controls';
export { emulateFontScale } from './font-scale';
export { findLowContrastText } from './low-contrast-text';
export { waitForStableLayout } from './stable-layout';
