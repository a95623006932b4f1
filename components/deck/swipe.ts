import type { SwipeDirection } from '@/hooks/flashcards/use-top-card';

export type SwipeLabels = Record<SwipeDirection, string>;

/** A drag released at least this many points from its start is a swipe. */
export const COMMIT_DISTANCE = 72;
export const NEXT_CARD_SCALE = 0.96;
