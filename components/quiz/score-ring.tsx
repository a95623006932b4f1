import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useThemeColors } from '@/hooks/use-theme-colors';

const SIZE = 128;
const STROKE_WIDTH = 14;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

export function ScoreRing({ percentage }: { percentage: number }): ReactElement {
  const colors = useThemeColors();
  return (
    <Column alignItems="center" justifyContent="center">
      <Column rotate="-90deg">
        <Svg width={SIZE} height={SIZE} aria-hidden>
          <Circle {...CIRCLE_PROPS} stroke={colors.tint} />
          {percentage > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={colors.primary}
              strokeDasharray={[(CIRCUMFERENCE * percentage) / 100, CIRCUMFERENCE]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </Column>
      <Text variant="display" allowFontScaling={false} fontSize={30} position="absolute">
        {percentage}%
      </Text>
    </Column>
  );
}
