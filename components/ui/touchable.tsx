import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_TARGET } from '@/constants/theme';
import { playPressHaptic } from '@/services/haptics/haptics';

import { useDoubleTapGuard } from './use-double-tap-guard';

interface TouchableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  onPress: () => void;
  style?: ViewStyle;
  children: (isPressed: boolean) => ReactNode;
}

/** The base of every control: a 44 pt target with a role, a haptic and a disabled appearance. */
export function Touchable({ onPress, style, children, ...props }: TouchableProps): ReactElement {
  const pressHandlers = useDoubleTapGuard(() => {
    playPressHaptic();
    onPress();
  }, props['aria-label']);

  return (
    <Pressable
      role="button"
      {...props}
      style={[styles.target, props.disabled && styles.disabled, style]}
      {...pressHandlers}
    >
      {({ pressed }) => children(pressed)}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
});
