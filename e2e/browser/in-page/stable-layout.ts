import { listVisibleTextElements } from './elements';

/** Frames are counted instead of milliseconds, so that a slower machine waits longer. */
const STABLE_FRAME_COUNT = 10;

function serializeLayout(): string {
  return JSON.stringify(
    listVisibleTextElements().map((element) => element.getBoundingClientRect()),
  );
}

/** Resolves once the fonts have loaded and no text is moving. */
export async function waitForStableLayout(): Promise<void> {
  await document.fonts.ready;
  let previousLayout = '';
  let stableFrameCount = 0;
  while (stableFrameCount < STABLE_FRAME_COUNT) {
    await new Promise(requestAnimationFrame);
    const layout = serializeLayout();
    stableFrameCount = layout === previousLayout ? stableFrameCount + 1 : 0;
    previousLayout = layout;
  }
}
