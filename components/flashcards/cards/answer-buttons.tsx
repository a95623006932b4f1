import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import type { SwipeDirection } from '@/hooks/flashcards/use-top-card';

import type { SwipeLabels } from './swipe';

/** On a narrower screen, icons would push the second button to its own line. */
const MIN_WIDTH_FOR_ICONS = 360;

interface AnswerButtonsProps {
  labels: SwipeLabels;
  onSwipe: (direction: SwipeDirection) => void;
}

/** The equivalent of the two swipes, for a learner who does not use the gesture. */
export function AnswerButtons({ labels, onSwipe }: AnswerButtonsProps): ReactElement {
  const hasButtonIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  return (
    <Row flexWrap="wrap">
      <Button
        label={labels.left}
        tone="neutral"
        icon={hasButtonIcons ? 'close' : undefined}
        iconColor="dangerText"
        maxFontScale={LIMITED_FONT_SCALE}
        isFlexible
        onPress={() => onSwipe('left')}
      />
      <Button
        label={labels.right}
        tone="neutral"
        icon={hasButtonIcons ? 'checkmark' : undefined}
        iconColor="successText"
        maxFontScale={LIMITED_FONT_SCALE}
        isFlexible
        onPress={() => onSwipe('right')}
      />
    </Row>
  );
}
