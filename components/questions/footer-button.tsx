import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { LIMITED_FONT_SCALE } from '@/constants/theme';

/** Limits its font scale, so that the question stays visible above the keyboard. */
export function FooterButton(props: ComponentProps<typeof Button>): ReactElement {
  return <Button size="large" isFlexible maxFontScale={LIMITED_FONT_SCALE} {...props} />;
}
