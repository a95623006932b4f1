import { router } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';

import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useAccount } from '@/hooks/use-runtime';
import type { Account } from '@/stores/account/account';

interface SignedInScreenProps {
  title: string;
  headerRight?: ReactNode;
  children: (account: Account) => ReactNode;
}

/** A screen that needs an account. A guest can reach one through a link or after a session expires. */
export function SignedInScreen({
  title,
  headerRight,
  children,
}: SignedInScreenProps): ReactElement {
  const account = useAccount();
  return (
    <Screen>
      <Header title={title} left={<BackButton />} right={account && headerRight} />
      {account ? (
        <Fragment key={account.learner.ownerId}>{children(account)}</Fragment>
      ) : (
        <EmptyState
          title="You need an account for this"
          hint="Your progress so far comes with you."
        >
          <Button label="Sign in" onPress={() => router.push('/sign-in')} />
        </EmptyState>
      )}
    </Screen>
  );
}
