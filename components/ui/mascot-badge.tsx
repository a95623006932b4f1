import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column } from './layout';
import { Mascot } from './mascot';

/** Leaves room on a short screen for the text and the buttons below the badge. */
const MAX_HEIGHT_FRACTION = 0.2;

/** The mascot on a circle that keeps its ink outline visible in the dark theme. */
export function MascotBadge({ maxSize = 150 }: { maxSize?: number }): ReactElement {
  const size = Math.min(maxSize, useWindowDimensions().height * MAX_HEIGHT_FRACTION);
  return (
    <Column
      alignItems="center"
      alignSelf="center"
      backgroundColor="$mascotBackground"
      borderRadius="$round"
      height={size}
      justifyContent="center"
      width={size}
    >
      <Mascot size={size * 0.74} />
    </Column>
  );
}
