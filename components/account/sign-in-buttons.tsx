import type { ReactElement } from 'react';

import { LegalLinks } from '@/components/about/legal-links';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/hooks/use-runtime';
import { SIGN_IN_PROVIDERS, type SignInProvider } from '@/shared/api/auth-protocol';

import { ProviderButton } from './provider-button';

interface SignInButtonsProps {
  /** Makes "Continue as guest" the main button. By default it is a link. */
  isGuestPrimary?: boolean;
  onSignedIn: () => void;
  onContinueAsGuest: () => void;
}

export function SignInButtons({
  isGuestPrimary = false,
  onSignedIn,
  onContinueAsGuest,
}: SignInButtonsProps): ReactElement {
  const { session } = useRuntime();
  const { runAction: signIn, pending } = useAsyncAction(
    "Couldn't sign in.",
    async (provider: SignInProvider) => {
      if ((await session.signIn(provider)) === 'signed_in') onSignedIn();
    },
  );
  const GuestButton = isGuestPrimary ? Button : TextButton;

  return (
    <Column gap="$sm">
      {SIGN_IN_PROVIDERS.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          isDisabled={pending !== null}
          isLoading={pending?.input === provider}
          onPress={() => signIn(provider)}
        />
      ))}
      <GuestButton
        label="Continue as guest"
        size="large"
        isDisabled={pending !== null}
        onPress={onContinueAsGuest}
      />
      <Text variant="caption" textAlign="center">
        Questions you ask the assistants are sent to the AI services that Wordlark uses.
      </Text>
      <LegalLinks />
    </Column>
  );
}
