import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useExpiredAccountName } from '@/hooks/account/use-expired-account-name';
import { useRuntime } from '@/hooks/use-runtime';

export function ExpiredSessionCard(): ReactElement | null {
  const { session } = useRuntime();
  const accountName = useExpiredAccountName();
  if (!accountName) return null;
  return (
    <Card backgroundColor="$tint" paddingBottom="$xs">
      <Text variant="heading" role="heading">
        {"You've been signed out"}
      </Text>
      <Text>Your progress is safe in {accountName}. Sign in to get it back on this phone.</Text>
      <Button label="Sign in again" onPress={() => router.push('/sign-in')} />
      <TextButton label="Stay signed out" onPress={() => void session.forgetExpiredUser()} />
    </Card>
  );
}
