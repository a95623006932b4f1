import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './layout';

/** The root of every screen. It keeps its content clear of the system bars and the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <Column
      backgroundColor="$background"
      flex={1}
      paddingBottom={isAboveTabBar ? 0 : insets.bottom}
      paddingLeft={insets.left}
      paddingRight={insets.right}
      paddingTop={insets.top}
    >
      {/* An edge-to-edge Android window does not resize for the keyboard, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </Column>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
