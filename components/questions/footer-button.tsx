import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui/button';

export function FooterButton(props: ComponentProps<typeof Button>): ReactElement {
  return <Button size="large" isFlexible {...props} />;
}
