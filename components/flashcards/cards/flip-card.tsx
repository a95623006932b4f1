import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { IconButton } from '@/components/ui/icon-button';
import { Card, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { DURATIONS_MS, LIMITED_FONT_SCALE, MIN_TOUCH_TARGET, RULE_WIDTH } from '@/constants/theme';
import { useHeadword } from '@/hooks/words/use-headword';
import { usePronunciation } from '@/hooks/words/use-pronunciation';
import type { Word } from '@/shared/catalog/word-schema';

import { CardBack, CardFront } from './card-faces';
import { CardScrollView } from './card-scroll-view';

interface FlipCardProps {
  word: Word;
  isFlipped: boolean;
  panGesture: PanGesture;
  onFlip: () => void;
}

export function FlipCard({ word, isFlipped, panGesture, onFlip }: FlipCardProps): ReactElement {
  const headword = useHeadword(word);
  const playPronunciation = usePronunciation(word);
  const rotation = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 1200 }, { rotateY: `${rotation.get()}deg` }],
  }));

  function flipCard(): void {
    onFlip();
    // The new face turns in from edge-on, so only one face is ever mounted.
    rotation.set(
      withSequence(
        withTiming(-90, { duration: 0 }),
        withTiming(0, { duration: DURATIONS_MS.normal }),
      ),
    );
  }

  return (
    <Animated.View style={[styles.fill, rotationStyle]}>
      <Card
        backgroundColor={isFlipped ? '$tint' : '$surface'}
        borderRadius="$lg"
        borderWidth={RULE_WIDTH}
        flex={1}
        gap={0}
        overflow="hidden"
        padding={0}
      >
        <CardScrollView key={isFlipped ? 'back' : 'front'} panGesture={panGesture} onTap={flipCard}>
          {isFlipped ? <CardBack word={word} /> : <CardFront word={word} />}
        </CardScrollView>
        <Row gap={0} padding="$xs">
          <Touchable aria-label="Flip card" style={styles.flipButton} onPress={flipCard}>
            {(isPressed) => (
              <Text
                variant="caption"
                color={isPressed ? '$linkText' : '$mutedText'}
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                textAlign="center"
              >
                {isFlipped ? 'Tap to flip. Hold a word to look it up.' : 'Tap to flip'}
              </Text>
            )}
          </Touchable>
          <IconButton
            label={`Pronounce ${headword}`}
            icon="volume-high"
            onPress={playPronunciation}
          />
        </Row>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  flipButton: { alignItems: 'center', flex: 1, marginLeft: MIN_TOUCH_TARGET },
});
