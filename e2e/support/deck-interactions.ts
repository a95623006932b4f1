import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DURATIONS_MS } from '@/constants/theme';
import type { SwipeDirection } from '@/hooks/flashcards/use-top-card';

import { advanceTime, pressControl } from './interactions';

/** Drags the top card by `offsetX` points and releases it. */
export async function dragCard(offsetX: number): Promise<void> {
  act(() =>
    fireGestureHandler(getByGestureTestId('card-pan'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, absoluteX: offsetX },
      { state: State.END, absoluteX: offsetX },
    ]),
  );
  await advanceTime(0);
}

/** Swipes the top card and waits until the next one is shown. */
export async function swipeCard(direction: SwipeDirection): Promise<void> {
  await dragCard(direction === 'right' ? 200 : -200);
  await advanceTime(DURATIONS_MS.normal);
}

export function getCardHeadword(): string {
  return within(screen.getByTestId('card-face')).getByRole('heading').props.children as string;
}

/** Reveals and answers `cardCount` cards of a study session. */
export async function answerPlanCards(answer: 'Again' | 'Got it', cardCount = 1): Promise<void> {
  for (let index = 0; index < cardCount; index += 1) {
    await pressControl('Show meaning');
    await pressControl(answer);
    await advanceTime(DURATIONS_MS.normal);
  }
}
