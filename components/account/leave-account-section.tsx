import type { ReactElement } from 'react';

import { DestructiveRow } from '@/components/ui/destructive-row';
import { Section } from '@/components/ui/section';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/hooks/use-runtime';
import { useStoreWhileFocused } from '@/hooks/use-store-while-focused';
import { formatCount } from '@/shared/text/format-count';
import type { Account } from '@/stores/account/account';

export function LeaveAccountSection({ account }: { account: Account }): ReactElement {
  const { session, overlay } = useRuntime();
  const { unsentCount } = useStoreWhileFocused(account.sync);
  const signOutAction = useAsyncAction("Couldn't sign out.", async () => {
    await session.signOut();
    overlay.showToast("You're signed out.");
  });
  const deleteAction = useAsyncAction("Couldn't delete your account.", async () => {
    await session.deleteAccount();
    overlay.showToast('Your account has been deleted.');
  });

  return (
    <Section title="Leave">
      <DestructiveRow
        title="Sign out"
        icon="log-out-outline"
        confirmation={{
          title: 'Sign out?',
          message:
            unsentCount > 0
              ? `${formatCount(unsentCount, 'change')} will wait on this phone until you sign in here again.`
              : 'Your progress stays in your account.',
          confirmLabel: 'Sign out',
          onConfirm: signOutAction.runAction,
        }}
      />
      <DestructiveRow
        title={deleteAction.pending ? 'Deleting account…' : 'Delete account'}
        icon="trash-outline"
        confirmation={{
          title: 'Delete your account?',
          message:
            'Your progress, quizzes and chat history will be deleted for good, on every device. Purchases can still be restored.',
          confirmLabel: 'Delete for good',
          onConfirm: deleteAction.runAction,
        }}
      />
    </Section>
  );
}
