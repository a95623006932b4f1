import type { ReactElement } from 'react';

import { Card, Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/shared/text/format-count';
import { formatLocalDate } from '@/shared/time/format-date';
import type { LocalDate } from '@/shared/time/local-date';

const MAX_BAR_HEIGHT = 64;

export function ReviewForecast({
  days,
}: {
  days: { date: LocalDate; dueCount: number }[];
}): ReactElement {
  const maxDueCount = Math.max(1, ...days.map(({ dueCount }) => dueCount));
  return (
    <Card alignItems="flex-end" flexDirection="row" gap={0} paddingHorizontal="$sm">
      {days.map(({ date, dueCount }) => (
        <Column
          key={date}
          accessible
          aria-label={`${formatLocalDate(date, 'EEEE')}: ${formatCount(dueCount, 'review')}`}
          alignItems="center"
          flex={1}
          gap="$xxs"
        >
          <Text variant="label" allowFontScaling={false}>
            {dueCount}
          </Text>
          <Card
            backgroundColor="$primary"
            borderRadius={4}
            height={(MAX_BAR_HEIGHT * dueCount) / maxDueCount}
            padding={0}
            width="60%"
          />
          <Text variant="caption" allowFontScaling={false}>
            {formatLocalDate(date, 'EEE')}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
