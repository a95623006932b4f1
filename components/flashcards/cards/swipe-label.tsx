import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Card } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { LIMITED_FONT_SCALE, SPACING } from '@/constants/theme';
import type { SwipeDirection } from '@/hooks/flashcards/use-top-card';

import { COMMIT_DISTANCE } from './swipe';

interface SwipeLabelProps {
  direction: SwipeDirection;
  text: string;
  offsetX: SharedValue<number>;
}

/** Fades in as the card is dragged in `direction`. */
export function SwipeLabel({ direction, text, offsetX }: SwipeLabelProps): ReactElement {
  const sign = direction === 'right' ? 1 : -1;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(sign * offsetX.get(), [0, COMMIT_DISTANCE], [0, 1], 'clamp'),
  }));

  return (
    <Animated.View aria-hidden style={[styles.label, styles[direction], fadeStyle]}>
      <Card
        backgroundColor={direction === 'right' ? '$success' : '$danger'}
        paddingHorizontal="$md"
        paddingVertical="$sm"
      >
        <Text variant="overline" color="$textOnFill" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {text}
        </Text>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: { pointerEvents: 'none', position: 'absolute', top: SPACING.xl },
  // Each label sits in the corner that stays on the screen.
  left: { right: SPACING.xl },
  right: { left: SPACING.xl },
});
