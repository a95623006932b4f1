import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Column, ContentColumn } from './layout';

interface RowListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  onEndReached?: () => void;
}

/** The body of a screen that lists any number of rows. Only the visible ones are rendered. */
export function RowList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  onEndReached,
}: RowListProps<Item>): ReactElement {
  return (
    <ContentColumn flex={1}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <Column paddingBottom="$sm">{renderRow(item)}</Column>}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
      />
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
