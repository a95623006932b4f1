import { useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { SPACING } from '@/constants/theme';

import { Chip } from './chip';
import { Row } from './layout';

interface ChipGroupProps<Option> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option[];
  value: Option;
  getOptionLabel: (option: Option) => string;
  onChange: (option: Option) => void;
  /** Puts the chips on one scrolling line. By default they wrap. */
  isScrollable?: boolean;
}

/** A single choice among `options`. */
export function ChipGroup<Option>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
  isScrollable = false,
}: ChipGroupProps<Option>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();

  function centerChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const x = Math.max(0, layout.x + (layout.width - windowWidth) / 2);
    scrollViewRef.current?.scrollTo({ x });
  }

  const chips = (
    <Row
      role="radiogroup"
      aria-label={label}
      flexWrap={isScrollable ? 'nowrap' : 'wrap'}
      rowGap={0}
    >
      {options.map((option) => (
        <View
          key={getOptionLabel(option)}
          style={styles.chip}
          onLayout={option === value ? centerChip : undefined}
        >
          <Chip
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => {
              if (option !== value) onChange(option);
            }}
          />
        </View>
      ))}
    </Row>
  );
  return isScrollable ? <ChipScroller ref={scrollViewRef}>{chips}</ChipScroller> : chips;
}

interface ChipScrollerProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A horizontal scroll view that extends through the screen's side padding. */
export function ChipScroller({ ref, children }: ChipScrollerProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg },
});
