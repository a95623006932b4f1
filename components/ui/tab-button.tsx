import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';

import { useDoubleTapGuard } from './use-double-tap-guard';

/** A tab bar button with the double-tap guard of every other control. */
export function TabButton({ href, ref, onPress, ...props }: BottomTabBarButtonProps): ReactElement {
  const pressHandlers = useDoubleTapGuard((event: GestureResponderEvent) => onPress?.(event));
  return <Pressable {...props} {...pressHandlers} />;
}
