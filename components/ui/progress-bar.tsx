import type { ReactElement } from 'react';

import { OUTLINE_WIDTH } from '@/constants/theme';

import { Card, Column } from './layout';

const APPEARANCES = {
  outlined: { height: 12, borderWidth: OUTLINE_WIDTH, trackColor: '$tint', fillColor: '$primary' },
  // `primary` is light in both themes, so these colors do not follow the theme.
  onPrimary: {
    height: 12,
    borderWidth: OUTLINE_WIDTH,
    trackColor: 'white',
    fillColor: '$textOnFill',
  },
  deck: { height: 4, borderWidth: 0, trackColor: 'rgba(255,255,255,0.45)', fillColor: '$text' },
} as const;

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  appearance?: keyof typeof APPEARANCES;
}

export function ProgressBar({
  label,
  value,
  max,
  appearance = 'outlined',
}: ProgressBarProps): ReactElement {
  const { height, borderWidth, trackColor, fillColor } = APPEARANCES[appearance];
  const percentage = max > 0 ? (100 * value) / max : 0;
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      backgroundColor={trackColor}
      borderWidth={borderWidth}
      height={height}
      overflow="hidden"
      padding={0}
    >
      <Column
        testID="progress-fill"
        backgroundColor={fillColor}
        height="100%"
        width={`${percentage}%`}
      />
    </Card>
  );
}
