import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SignedInScreen } from '@/components/account/signed-in-screen';
import { IconButton } from '@/components/ui/icon-button';

import { Conversation } from './conversation';

export function AskScreen(): ReactElement {
  return (
    <SignedInScreen
      title="Ask AI"
      headerRight={
        <IconButton label="History" icon="time-outline" onPress={() => router.push('/history')} />
      }
    >
      {(account) => <Conversation account={account} />}
    </SignedInScreen>
  );
}
