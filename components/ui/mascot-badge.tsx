import type { ReactElement } from 'react';

import { Column } from './layout';
import { Mascot } from './mascot';

/** The mascot on a circle that keeps its ink outline visible in the dark theme. */
export function MascotBadge({ size = 150 }: { size?: number }): ReactElement {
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
