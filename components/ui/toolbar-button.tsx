import type { ComponentProps, ReactElement } from 'react';

import { LIMITED_FONT_SCALE } from '@/constants/theme';

import { Button } from './button';

/** A secondary action that shares a `Row` with others. */
export function ToolbarButton(props: ComponentProps<typeof Button>): ReactElement {
  return (
    <Button tone="neutral" size="small" isFlexible maxFontScale={LIMITED_FONT_SCALE} {...props} />
  );
}
