import { screen } from '@testing-library/react-native';
import type { ViewStyle } from 'react-native';

const ROW_TEST_ID_PREFIX = 'word-row-';

/** Returns the IDs of the word rows that are rendered, from A to Z. */
export function listRenderedWordIds(): string[] {
  return screen
    .queryAllByTestId(ROW_TEST_ID_PREFIX, { exact: false })
    .map((row) => String(row.props.testID).slice(ROW_TEST_ID_PREFIX.length))
    .sort();
}

/** Returns the scroll offset at which the row of `wordId` is at the top of the list. */
export function getRowOffset(wordId: string): unknown {
  const row = screen.getByTestId(ROW_TEST_ID_PREFIX + wordId);
  for (let ancestor = row.parent; ancestor; ancestor = ancestor.parent) {
    const style = ancestor.props.style as ViewStyle | undefined;
    if (style?.position === 'absolute') return style.top;
  }
  throw new Error(`The row of ${wordId} has no positioned ancestor`);
}
