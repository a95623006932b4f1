import { useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { CONTENT_WIDTH_STYLE, SPACING } from '@/constants/theme';

import { useFocusedInputScroll } from './use-focused-input-scroll';

interface ScrollContentProps extends ScrollViewProps {
  ref?: RefObject<ScrollView | null>;
}

/** The padded, scrolling body of a screen. It is at least as tall as the space it is given. */
export function ScrollContent({ ref, ...props }: ScrollContentProps): ReactElement {
  const defaultRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? defaultRef;
  useFocusedInputScroll(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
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
