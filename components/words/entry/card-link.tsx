import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '@/components/ui/touchable';
import { useDoubleTapGuard } from '@/components/ui/use-double-tap-guard';
import { MAX_TAP_DISTANCE } from '@/constants/theme';

interface CardLinkProps {
  label: string;
  onPress: () => void;
  children: (isPressed: boolean) => ReactNode;
}

/**
 * A control that also works on a flashcard, whose tap gesture would cancel a plain `Touchable`.
 * Touches go to a nested gesture, which has priority. `Touchable` serves keyboards and screen readers.
 */
export function CardLink({ label, onPress, children }: CardLinkProps): ReactElement {
  const [isTouched, setIsTouched] = useState(false);
  const guardedHandlers = useDoubleTapGuard(onPress);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onBegin(() => setIsTouched(true))
    .onStart(guardedHandlers.onPress)
    .onFinalize(() => setIsTouched(false));

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        testID="card-link"
        collapsable={false}
        style={styles.target}
        onTouchStart={guardedHandlers.onPressIn}
      >
        <Touchable aria-label={label} onPress={onPress}>
          {(isPressed) => children(isPressed || isTouched)}
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ target: { flexShrink: 1, pointerEvents: 'box-only' } });
