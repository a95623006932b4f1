import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/layout';
import { TextButton } from '@/components/ui/text-button';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/hooks/use-runtime';

export function LegalLinks(): ReactElement {
  const { apiUrl } = useServices().config;
  const { runAction: openPage } = useAsyncAction(
    "Couldn't open the page.",
    async (path: string) => {
      await openBrowserAsync(apiUrl + path);
    },
  );

  return (
    <Row flexWrap="wrap" justifyContent="center" columnGap="$xl" rowGap={0}>
      <TextButton label="Privacy policy" onPress={() => openPage('/privacy')} />
      <TextButton label="Terms of use" onPress={() => openPage('/terms')} />
    </Row>
  );
}
