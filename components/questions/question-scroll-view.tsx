import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { ScrollContent } from '@/components/ui/scroll-content';
import { SPACING } from '@/constants/theme';

interface QuestionScrollViewProps {
  children: ReactNode;
  /** Shown below `children`, and scrolled into view when it appears. */
  result?: ReactNode;
  /** Changes when one result replaces another, which then scrolls into view too. */
  resultKey?: string;
}

/** A `ScrollContent` that scrolls to `result`. */
export function QuestionScrollView({
  children,
  result,
  resultKey,
}: QuestionScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(0);

  /** Shows the whole range of the content, or its start if it is taller than the viewport. */
  function scrollToRange(top: number, height: number): void {
    const bottomOffset = top + height + SPACING.xxl - viewportHeightRef.current;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(top, bottomOffset)) });
  }

  return (
    <ScrollContent
      ref={scrollViewRef}
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
      }}
    >
      <View style={styles.content}>
        {children}
        {result && (
          <FirstLayoutView key={resultKey} onLayout={scrollToRange}>
            {result}
          </FirstLayoutView>
        )}
      </View>
    </ScrollContent>
  );
}

interface FirstLayoutViewProps {
  onLayout: (top: number, height: number) => void;
  children: ReactNode;
}

/** Reports only its first layout, so that expanding `children` does not scroll again. */
function FirstLayoutView({ onLayout, children }: FirstLayoutViewProps): ReactElement {
  const hasLayoutRef = useRef(false);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!hasLayoutRef.current) onLayout(layout.y, layout.height);
    hasLayoutRef.current = true;
  }

  return <View onLayout={handleLayout}>{children}</View>;
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
