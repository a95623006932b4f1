import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { TapLookUpContext } from '@/components/dictionary/look-up-words';
import { useDoubleTapGuard } from '@/components/ui/use-double-tap-guard';
import { MAX_TAP_DISTANCE } from '@/constants/theme';

interface CardScrollViewProps {
  /** The card's drag. Scrolling starts only after it has failed. */
  panGesture: PanGesture;
  onTap: () => void;
  children: ReactNode;
}

export function CardScrollView({ panGesture, onTap, children }: CardScrollViewProps): ReactElement {
  const { onPressIn, onPress } = useDoubleTapGuard(onTap);
  const scrollGesture = Gesture.Native()
    .shouldCancelWhenOutside(false)
    .requireExternalGestureToFail(panGesture);
  const tapGesture = Gesture.Tap()
    .withTestId('card-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(onPress);

  return (
    <GestureDetector gesture={scrollGesture}>
      <ScrollView
        testID="card-face"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <GestureDetector gesture={tapGesture}>
          <View collapsable={false} style={styles.content} onTouchStart={onPressIn}>
            <TapLookUpContext value={false}>{children}</TapLookUpContext>
          </View>
        </GestureDetector>
      </ScrollView>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
