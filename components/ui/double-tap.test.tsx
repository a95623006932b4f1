import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { advanceTime } from '@/e2e/support/interactions';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import { seedDueWords } from '@/e2e/support/study-interactions';
import { createGuestDevice } from '@/e2e/support/test-device';

import { DOUBLE_TAP_TIMEOUT_MS } from './double-tap';
import { CLOSE_DURATION_MS } from './sheet-view';

let timestamp = 0;

/** Taps a control at `pageX`, `delayMs` after the previous tap. */
async function tapControl(
  control: ReactTestInstance,
  { delayMs = 1000, pageX = 100 } = {},
): Promise<void> {
  timestamp += delayMs;
  fireEvent(control, 'pressIn', {
    nativeEvent: { pageX, pageY: 0, timestamp },
  });
  fireEvent.press(control);
  await advanceTime(0);
}

describe('a tap on a control that has replaced the tapped one', () => {
  beforeEach(async () => {
    const device = await createGuestDevice();
    await seedDueWords(device, 2, { isCardsOnly: true });
    await renderApp(device, '/study');
    await tapControl(screen.getByLabelText('Show meaning'));
  });

  it('is ignored at the same position after 120 ms', async () => {
    await tapControl(screen.getByLabelText('Got it'), { delayMs: 120 });

    expect(screen.getByLabelText(/^Card 1 of/)).toBeOnTheScreen();
  });

  it.each([{ delayMs: 0, pageX: 144 }, { delayMs: DOUBLE_TAP_TIMEOUT_MS }])(
    'is accepted with %j',
    async (options) => {
      await tapControl(screen.getByLabelText('Got it'), options);

      expect(screen.getByLabelText(/^Card 2 of/)).toBeOnTheScreen();
    },
  );
});

it('accepts both taps of a double tap on a stepper', async () => {
  await renderGuestApp('/quiz');

  await tapControl(screen.getByLabelText('Increase questions'));
  await tapControl(screen.getByLabelText('Increase questions'), { delayMs: 120 });

  expect(screen.getByLabelText('Questions: 12')).toBeOnTheScreen();
});

it('opens a screen once if the second tap arrives before the transition', async () => {
  await renderGuestApp('/word/mitigate');
  const chip = screen.getByLabelText('alleviate');

  await tapControl(chip);
  await tapControl(chip, { delayMs: 120 });

  expect(
    screen.getAllByLabelText('Pronounce alleviate', { includeHiddenElements: true }),
  ).toHaveLength(1);
});

describe('a tap that closes a sheet', () => {
  beforeEach(async () => {
    await renderGuestApp('/flashcards');
    await tapControl(screen.getByLabelText('Deck options'));
    await tapControl(screen.getByLabelText('Done'));
  });

  it('is not repeated on the tab beneath', async () => {
    await tapControl(screen.getByTestId('tab-Settings'), { delayMs: 120 });

    expect(screen.getByTestId('tab-Flashcards')).toBeSelected();
  });

  it('leaves the sheet mounted until its animation ends', async () => {
    expect(screen.getByLabelText('Done', { includeHiddenElements: true })).toBeOnTheScreen();

    await advanceTime(CLOSE_DURATION_MS);

    expect(screen.queryByLabelText('Done', { includeHiddenElements: true })).toBeNull();
  });
});
