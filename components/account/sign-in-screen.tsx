import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { BackButton } from '@/components/ui/back-button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { navigateBack } from '@/hooks/navigation';
import { useRuntime } from '@/hooks/use-runtime';

import { SignInButtons } from './sign-in-buttons';

const INVITATION = {
  title: 'Sign in to continue',
  hint: 'Ask the AI assistants, take AI quizzes and keep your progress on every device. What you have studied so far comes with you.',
};
const EXPIRY_NOTICES = {
  account_deleted: {
    title: 'This account was deleted',
    hint: 'Its data has been removed from this phone. Sign in to start a new account.',
  },
  token_rejected: {
    title: 'Please sign in again',
    hint: "You've been signed out on this phone. Any changes that hadn't synced will upload when you sign back in.",
  },
};

export function SignInScreen(): ReactElement {
  const expiryReason = useStore(useRuntime().session, (state) => state.expiryReason);
  const navigation = useNavigation();

  function closeScreen(): void {
    if (navigation.isFocused()) navigateBack();
  }

  return (
    <Screen>
      <Header title="Sign in" left={<BackButton />} />
      <EmptyState {...(expiryReason ? EXPIRY_NOTICES[expiryReason] : INVITATION)}>
        <SignInButtons onSignedIn={closeScreen} onContinueAsGuest={closeScreen} />
      </EmptyState>
    </Screen>
  );
}
