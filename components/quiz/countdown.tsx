import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Card } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { useCountdown } from '@/hooks/quiz/use-countdown';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Quiz } from '@/shared/quiz/quiz';
import { formatCount } from '@/shared/text/format-count';
import { formatDuration } from '@/shared/time/format-duration';
import type { Stopwatch } from '@/shared/time/stopwatch';

export function Countdown({ quiz, stopwatch }: { quiz: Quiz; stopwatch: Stopwatch }): ReactElement {
  const secondCount = useCountdown(quiz, stopwatch);
  const minuteCount = Math.floor(secondCount / 60);
  const isLastMinute = minuteCount === 0;
  const color = isLastMinute ? 'dangerText' : 'text';

  useAnnouncement(isLastMinute ? 'Less than a minute left' : null);

  return (
    <Card
      accessible
      role="timer"
      aria-label={`${formatCount(minuteCount, 'minute')} ${formatCount(secondCount % 60, 'second')} left`}
      alignItems="center"
      flexDirection="row"
      gap="$xxs"
      paddingHorizontal="$sm"
      paddingVertical="$xs"
    >
      <Icon name="time-outline" color={color} size={16} />
      <Text variant="label" color={`$${color}`} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {formatDuration(secondCount * 1000)}
      </Text>
    </Card>
  );
}
