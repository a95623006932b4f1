import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { BackButton } from '@/components/ui/back-button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useExpiredAccountName } from '@/hooks/account/use-expired-account-name';
import { navigateBack } from '@/hooks/navigation';
import { useRuntime } from '@/hooks/use-runtime';

import { SignInButtons } from './sign-in-buttons';

const DEFAULT_MESSAGE = {
  title: 'Sign in to continue',
  hint: 'Ask the AI assistants, take AI quizzes and keep your progress on every device. What you have studied so far comes with you.',
};
const DELETED_ACCOUNT_MESSAGE = {
  title: 'This account was deleted',
  hint: 'Its data has been removed from this phone. Sign in to start a new account.',
};

function useSignInMessage(): { title: string; hint: string } {
  const expiryReason = useStore(useRuntime().session, (state) => state.expiryReason);
  const expiredAccountName = useExpiredAccountName();
  if (expiryReason === 'account_deleted') return DELETED_ACCOUNT_MESSAGE;
  if (!expiredAccountName) return DEFAULT_MESSAGE;
  return {
    title: 'Please sign in again',
    hint: `You've been signed out of ${expiredAccountName} on this phone. Any changes that hadn't synced will upload when you sign back in.`,
  };
}

export function SignInScreen(): ReactElement {
  const message = useSignInMessage();
  const navigation = useNavigation();

  function closeScreen(): void {
    if (navigation.isFocused()) navigateBack();
  }

  return (
    <Screen>
      <Header title="Sign in" left={<BackButton />} />
      <EmptyState {...message}>
        <SignInButtons onSignedIn={closeScreen} onContinueAsGuest={closeScreen} />
      </EmptyState>
    </Screen>
  );
}
