import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** Returns the `Text` around a word that can be looked up. The word inherits its style. */
export function getEnclosingText(word: string): ReactTestInstance | null {
  const wordElement: ReactTestInstance = screen.getByText(word);
  let ancestor = wordElement.parent;
  while (ancestor && ancestor.type !== wordElement.type) ancestor = ancestor.parent;
  return ancestor;
}
