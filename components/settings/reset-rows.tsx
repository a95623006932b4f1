import type { ReactElement } from 'react';

import { DestructiveRow } from '@/components/ui/destructive-row';
import { useLearnerStores, useRuntime } from '@/hooks/use-runtime';

const RESETS = [
  {
    field: 'favorite',
    name: 'favorites',
    icon: 'heart-outline',
    effect: 'No word will be a favorite.',
  },
  {
    field: 'bookmarked',
    name: 'bookmarks',
    icon: 'bookmark-outline',
    effect: 'No word will be bookmarked.',
  },
  { field: 'seenAt', name: 'seen', icon: 'eye-outline', effect: 'Every word will be unseen.' },
  {
    field: 'mastered',
    name: 'mastered',
    icon: 'checkmark-circle-outline',
    effect: 'Every word will be unmastered.',
  },
  {
    field: 'review',
    name: 'review schedule',
    icon: 'refresh-outline',
    effect: 'The plan will forget when each word is due and how often you missed it.',
  },
] as const;

export function ResetRows(): ReactElement[] {
  const { overlay } = useRuntime();
  const { progress } = useLearnerStores();

  return RESETS.map(({ field, name, icon, effect }) => (
    <DestructiveRow
      key={field}
      title={`Reset ${name}`}
      icon={icon}
      confirmation={{
        title: `Reset ${name}?`,
        message: `${effect} This covers all exams and can't be undone. Your other marks stay.`,
        confirmLabel: 'Reset',
        onConfirm: () => {
          progress.resetField(field);
          overlay.showToast('Reset done.');
        },
      }}
    />
  ));
}
