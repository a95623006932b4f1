import type { SwipeDirection } from '@/hooks/flashcards/use-top-card';

export type SwipeLabels = Record<SwipeDirection, string>;

/** A drag released at least this many points from its start is a swipe. */
export const COMMIT_DISTANCE = 72;
/** A shorter drag is a swipe if it is released at this many points per second. */
const FLICK_VELOCITY = 600;
/** Keeps a tap that slips from counting as a flick. */
const MIN_FLICK_DISTANCE = 30;
export const NEXT_CARD_SCALE = 0.96;

/** Returns `null` for a released drag that is not a swipe. */
export function getSwipeDirection(offsetX: number, velocityX: number): SwipeDirection | null {
  'worklet';
  const isFlick = velocityX * Math.sign(offsetX) >= FLICK_VELOCITY;
  if (Math.abs(offsetX) < (isFlick ? MIN_FLICK_DISTANCE : COMMIT_DISTANCE)) return null;
  return offsetX > 0 ? 'right' : 'left';
}
