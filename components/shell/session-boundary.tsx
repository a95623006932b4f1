import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/use-runtime';

function SessionBoundary({ children }: { children: ReactNode }): ReactElement {
  const endedSessionCount = useStore(useRuntime().session, (state) => state.endedSessionCount);
  return <Fragment key={endedSessionCount}>{children}</Fragment>;
}

interface ScreenLayoutProps {
  route: { name: string };
  children: ReactElement;
}

/** Remounts a screen when a session ends, so that the next learner sees no search, filter or sheet of it. */
export function renderInSessionBoundary({ route, children }: ScreenLayoutProps): ReactElement {
  const isNestedNavigator = route.name.startsWith('(');
  return isNestedNavigator ? children : <SessionBoundary>{children}</SessionBoundary>;
}
