import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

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
export function ChipGroup<Option extends string | number | null>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
  isScrollable = false,
}: ChipGroupProps<Option>): ReactElement {
  const chips = (
    <Row
      role="radiogroup"
      aria-label={label}
      flexWrap={isScrollable ? 'nowrap' : 'wrap'}
      rowGap={0}
    >
      {options.map((option) => (
        <Chip
          key={String(option)}
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => {
            if (option !== value) onChange(option);
          }}
        />
      ))}
    </Row>
  );
  return isScrollable ? <ChipScroller>{chips}</ChipScroller> : chips;
}

/** A horizontal scroll view that extends through the screen's side padding. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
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
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg },
});
