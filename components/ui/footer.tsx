import { createContext, type ReactElement, type ReactNode } from 'react';

import { RULE_WIDTH } from '@/constants/theme';

import { Column, ContentColumn } from './layout';

export const IsInFooterContext = createContext(false);

/** A bar that stays below a screen's scrolling content. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column borderTopColor="$outline" borderTopWidth={RULE_WIDTH}>
      <ContentColumn gap="$xxs" paddingHorizontal="$lg" paddingVertical="$sm">
        <IsInFooterContext value>{children}</IsInFooterContext>
      </ContentColumn>
    </Column>
  );
}
