import type { ReactElement } from 'react';

import { LIMITED_FONT_SCALE } from '@/constants/theme';

import { Card, Row } from './layout';
import { Text } from './text';

interface Statistic {
  label: string;
  value: string;
}

export function StatisticGrid({ statistics }: { statistics: Statistic[] }): ReactElement {
  return (
    <Row alignItems="stretch" alignSelf="stretch">
      {statistics.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          alignItems="center"
          flex={1}
          gap={0}
          paddingHorizontal="$xxs"
          paddingVertical="$sm"
        >
          <Text variant="title" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {value}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={LIMITED_FONT_SCALE} textAlign="center">
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}
