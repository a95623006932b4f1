import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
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
      {/* The content ends at the top of the keyboard, so a Footer sits directly above it. */}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </Column>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
