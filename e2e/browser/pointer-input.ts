import type { Locator, Page } from 'playwright-core';

import { getCenter } from './preview';

const FRAME_DURATION_MS = 16;
/** Separates a sequence from the click before it. */
const START_DELAY_MS = 1000;

export type PointerType = 'mouse' | 'touch';

interface PointerStep {
  phase: 'down' | 'move' | 'up';
  x: number;
  y: number;
  elapsedMs: number;
}

const MOUSE_EVENT_TYPES = {
  down: 'mousePressed',
  move: 'mouseMoved',
  up: 'mouseReleased',
} as const;
const TOUCH_EVENT_TYPES = { down: 'touchStart', move: 'touchMove', up: 'touchEnd' } as const;

/** Each event carries its own timestamp, so velocities and intervals do not depend on the machine. */
async function dispatchSteps(
  page: Page,
  pointerType: PointerType,
  steps: PointerStep[],
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const startTime = Date.now() + START_DELAY_MS;
  for (const { phase, x, y, elapsedMs } of steps) {
    const timestamp = (startTime + elapsedMs) / 1000;
    if (pointerType === 'mouse') {
      const type = MOUSE_EVENT_TYPES[phase];
      await session.send('Input.dispatchMouseEvent', {
        type,
        x,
        y,
        timestamp,
        button: 'left',
        clickCount: 1,
      });
    } else {
      const type = TOUCH_EVENT_TYPES[phase];
      const touchPoints = phase === 'up' ? [] : [{ x, y }];
      await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    }
  }
  await session.detach();
}

export interface Drag {
  offsetX: number;
  offsetY: number;
  frameCount: number;
}

export async function dragFromCenter(
  locator: Locator,
  pointerType: PointerType,
  { offsetX, offsetY, frameCount }: Drag,
): Promise<void> {
  const { x, y } = await getCenter(locator);
  const createStep = (phase: PointerStep['phase'], frameIndex: number): PointerStep => ({
    phase,
    x: x + (offsetX * frameIndex) / frameCount,
    y: y + (offsetY * frameIndex) / frameCount,
    elapsedMs: frameIndex * FRAME_DURATION_MS,
  });
  await dispatchSteps(locator.page(), pointerType, [
    createStep('down', 0),
    ...Array.from({ length: frameCount }, (_, index) => createStep('move', index + 1)),
    createStep('up', frameCount),
  ]);
}

/** Taps twice, 120 ms apart, `offsetX` points from the center of `locator`. */
export async function tapTwice(locator: Locator, offsetX = 0): Promise<void> {
  const center = await getCenter(locator);
  const point = { x: center.x + offsetX, y: center.y };
  await dispatchSteps(locator.page(), 'mouse', [
    { ...point, phase: 'down', elapsedMs: 0 },
    { ...point, phase: 'up', elapsedMs: 30 },
    { ...point, phase: 'down', elapsedMs: 120 },
    { ...point, phase: 'up', elapsedMs: 150 },
  ]);
}
