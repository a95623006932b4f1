import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { useStreakDayCount } from '@/hooks/plan/use-streak';

export function StreakChip(): ReactElement {
  const streakDayCount = useStreakDayCount();
  return (
    <Chip
      label={String(streakDayCount)}
      accessibleName={`Progress, ${streakDayCount}-day streak`}
      icon="flame"
      iconColor={streakDayCount > 0 ? 'danger' : 'mutedText'}
      maxFontScale={LIMITED_FONT_SCALE}
      onPress={() => router.push('/progress')}
    />
  );
}
