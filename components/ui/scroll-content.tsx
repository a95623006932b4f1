import type { ComponentProps, ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CONTENT_WIDTH_STYLE, SPACING } from '@/constants/theme';

type ScrollContentProps = ComponentProps<typeof ScrollView> & { ref?: Ref<ScrollView> };

/** The padded, scrolling body of a screen. It is at least as tall as the space it is given. */
export function ScrollContent(props: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_WIDTH_STYLE,
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
