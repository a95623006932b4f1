import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SignInButtons } from '@/components/account/sign-in-buttons';
import { Column } from '@/components/ui/layout';
import { MascotBadge } from '@/components/ui/mascot-badge';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';

export function WelcomeScreen(): ReactElement {
  return (
    <Screen>
      <ScrollContent>
        <Column alignItems="center" flexGrow={1} gap="$sm" justifyContent="center">
          <MascotBadge maxSize={180} />
          <Text variant="display" role="heading">
            Wordlark
          </Text>
          <Text color="$mutedText" textAlign="center">
            The words your exam tests, a few minutes a day. For GRE, TOEFL, IELTS, SAT, GMAT and
            CAT.
          </Text>
        </Column>
        <SignInButtons
          isGuestPrimary
          onSignedIn={() => router.replace('/')}
          onContinueAsGuest={() => router.push('/setup')}
        />
      </ScrollContent>
    </Screen>
  );
}
