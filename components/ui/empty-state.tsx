import type { ReactElement, ReactNode } from 'react';

import { Column } from './layout';
import { MascotBadge } from './mascot-badge';
import { ScrollContent } from './scroll-content';
import { Text } from './text';

const MAX_ACTIONS_WIDTH = 320;

interface EmptyStateProps {
  title: string;
  hint: string;
  /** Omits the mascot, to leave the height to `children`. */
  isCompact?: boolean;
  /** The actions that lead out of this state. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show, has failed or has finished. */
export function EmptyState({
  title,
  hint,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollContent>
      <Column alignItems="center" flexGrow={1} gap="$md" justifyContent="center">
        {!isCompact && <MascotBadge />}
        <Text variant="title" role="heading" textAlign="center">
          {title}
        </Text>
        <Text color="$mutedText" textAlign="center">
          {hint}
        </Text>
        <Column gap="$md" marginTop="$xxs" maxWidth={MAX_ACTIONS_WIDTH} width="100%">
          {children}
        </Column>
      </Column>
    </ScrollContent>
  );
}
