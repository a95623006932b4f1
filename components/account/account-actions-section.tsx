import type { ReactElement } from 'react';

import { DestructiveRow } from '@/components/ui/destructive-row';
import { Section } from '@/components/ui/section';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/hooks/use-runtime';
import { useStoreWhileFocused } from '@/hooks/use-store-while-focused';
import { formatCount } from '@/shared/text/format-count';
import type { Account } from '@/stores/account/account';
import { getUnsentSingleton } from '@/stores/persistence/synced-collections';

function describeSignOut({ learner }: Account, unsentCount: number): string {
  const hasUnsentClear = getUnsentSingleton(learner.collections.historyClearedAt) !== undefined;
  const changeCount = hasUnsentClear ? unsentCount - 1 : unsentCount;
  const progressMessage =
    changeCount > 0
      ? `${formatCount(changeCount, 'change')} will wait on this phone until you sign in here again.`
      : 'Your progress stays in your account.';
  if (!hasUnsentClear) return progressMessage;
  return `The chat history that you cleared is still on our server and your other devices. To delete it there, connect and sync before you sign out. ${progressMessage}`;
}

export function AccountActionsSection({ account }: { account: Account }): ReactElement {
  const { session, overlay } = useRuntime();
  const { unsentCount } = useStoreWhileFocused(account.sync);
  const signOutAction = useAsyncAction("Couldn't sign out.", async () => {
    await session.signOut();
    overlay.showToast("You're signed out.");
  });
  const deleteAction = useAsyncAction("Couldn't delete your account.", async () => {
    if ((await session.deleteAccount()) === 'deleted')
      return overlay.showToast('Your account has been deleted.');
    overlay.showToast(
      "The connection dropped, so we can't tell yet whether your account was deleted. If it was, you'll see that here when Wordlark reconnects.",
    );
    account.sync.syncInBackground();
  });

  return (
    <Section title="Leave">
      <DestructiveRow
        title="Sign out"
        icon="log-out-outline"
        confirmation={{
          title: 'Sign out?',
          message: describeSignOut(account, unsentCount),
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
