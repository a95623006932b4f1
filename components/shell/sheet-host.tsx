import { PortalHost } from '@gorhom/portal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** Renders every open sheet, in the area above the keyboard. */
export function SheetHost(): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      {/* A sheet is positioned absolutely, so it would ignore the padding of its direct parent. */}
      <View pointerEvents="box-none" style={styles.content}>
        <PortalHost name="root" />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
