import {
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ViewStyle,
} from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';

import { Chip } from './chip';
import { Row } from './layout';

const CELL_PADDING = SPACING.xxs;
/** Just under 100, so that rounding never wraps the last cell of a row. */
const ROW_WIDTH_PERCENTAGE = 99.9;

interface ChipGroupProps<Option> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option[];
  value: Option;
  getOptionLabel: (option: Option) => string;
  onChange: (option: Option) => void;
  /** Puts the chips on one scrolling line. By default they wrap. */
  isScrollable?: boolean;
  /** Stretches the chips into a grid. A row holds fewer columns when its labels need more width. */
  maxColumnCount?: number;
  maxFontScale?: number;
}

/** A single choice among `options`. */
export function ChipGroup<Option>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
  isScrollable = false,
  maxColumnCount,
  maxFontScale,
}: ChipGroupProps<Option>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipLayoutsRef = useRef(new Map<Option, LayoutRectangle>());
  const visibleWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const gridCellStyle: ViewStyle | undefined = maxColumnCount
    ? { flexGrow: 1, minWidth: `${ROW_WIDTH_PERCENTAGE / maxColumnCount}%` }
    : undefined;

  function centerSelectedChip(): void {
    const layout = chipLayoutsRef.current.get(value);
    if (!layout) return;
    const x = Math.max(0, layout.x + (layout.width - visibleWidth) / 2);
    scrollViewRef.current?.scrollTo({ x });
  }

  function saveChipLayout(option: Option, layout: LayoutRectangle): void {
    chipLayoutsRef.current.set(option, layout);
    if (option === value) centerSelectedChip();
  }

  const handleValueChange = useEffectEvent(centerSelectedChip);
  useEffect(() => handleValueChange(), [value]);

  const chips = (
    <Row
      role="radiogroup"
      aria-label={label}
      flexWrap={isScrollable ? 'nowrap' : 'wrap'}
      gap={0}
      marginHorizontal={-CELL_PADDING}
    >
      {options.map((option) => (
        <View
          key={getOptionLabel(option)}
          style={[styles.cell, gridCellStyle]}
          onLayout={(event) => saveChipLayout(option, event.nativeEvent.layout)}
        >
          <Chip
            label={getOptionLabel(option)}
            isSelected={option === value}
            isStretched={gridCellStyle !== undefined}
            maxFontScale={maxFontScale}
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
  cell: { flexShrink: 1, paddingHorizontal: CELL_PADDING },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg },
});
