import { screen } from '@testing-library/react-native';
import type { ViewStyle } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

const ROW_TEST_ID_PREFIX = 'word-row-';

function getTopOffset(row: ReactTestInstance): number {
  for (let ancestor = row.parent; ancestor; ancestor = ancestor.parent) {
    const style = ancestor.props.style as ViewStyle | undefined;
    if (style?.position === 'absolute') return Number(style.top);
  }
  throw new Error(`${String(row.props.testID)} has no positioned ancestor`);
}

/** Returns the IDs of the rendered word rows, from top to bottom. */
export function listRenderedWordIds(): string[] {
  const rows = screen.queryAllByTestId(ROW_TEST_ID_PREFIX, { exact: false });
  // FlashList recycles its rows, so their order in the tree is not their order on screen.
  rows.sort((left, right) => getTopOffset(left) - getTopOffset(right));
  return rows.map((row) => String(row.props.testID).slice(ROW_TEST_ID_PREFIX.length));
}

/** Returns the scroll offset at which the row of `wordId` is at the top of the list. */
export function getRowOffset(wordId: string): number {
  return getTopOffset(screen.getByTestId(ROW_TEST_ID_PREFIX + wordId));
}
