import type { ReactElement } from 'react';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { Card, Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { OUTLINE_WIDTH, RULE_WIDTH } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';
import type { Goal } from '@/shared/plan/goal';
import type { CurvePoint } from '@/shared/plan/statistics';
import { formatCount, formatNumber } from '@/shared/text/format-count';
import { formatLocalDate } from '@/shared/time/format-date';
import { countDaysBetween } from '@/shared/time/local-date';

const WIDTH = 320;
const HEIGHT = 130;
const INSET = 8;
const MARKER_RADIUS = 6;

/** Draws `curve`, which ends today, and a dashed line from there to `goal`. */
export function GoalChart({ curve, goal }: { curve: CurvePoint[]; goal: Goal }): ReactElement {
  const colors = useThemeColors();
  const first = curve[0] ?? goal;
  const latest = curve.at(-1) ?? goal;
  const dayCount = countDaysBetween(first.date, goal.date);
  const baseY = HEIGHT - INSET;
  const getX = ({ date }: CurvePoint): number =>
    INSET + ((WIDTH - 2 * INSET) * countDaysBetween(first.date, date)) / dayCount;
  const getY = ({ wordCount }: CurvePoint): number =>
    baseY - ((HEIGHT - 2 * INSET) * wordCount) / Math.max(1, goal.wordCount);
  const formatPoints = (points: CurvePoint[]): string =>
    points.map((point) => `${getX(point)},${getY(point)}`).join(' ');

  const learned = `${formatCount(latest.wordCount, 'word')} known or learned`;
  const goalCount = formatNumber(goal.wordCount);
  const goalDate = formatLocalDate(goal.date, 'MMM d');
  const outline = { stroke: colors.outline, strokeWidth: OUTLINE_WIDTH };

  return (
    <Card accessible role="img" aria-label={`${learned}, toward ${goalCount} by ${goalDate}`}>
      <Row flexWrap="wrap" justifyContent="space-between" rowGap={0}>
        <Text variant="label" flexShrink={1}>
          {learned}
        </Text>
        <Text variant="caption">Goal: {goalCount}</Text>
      </Row>
      <Column aspectRatio={WIDTH / HEIGHT}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Polygon
            points={`${INSET},${baseY} ${formatPoints(curve)} ${getX(latest)},${baseY}`}
            fill={colors.primary}
          />
          <Line x1={INSET} y1={baseY} x2={WIDTH - INSET} y2={baseY} {...outline} />
          <Polyline points={formatPoints([latest, goal])} strokeDasharray="6 6" {...outline} />
          <Polyline
            points={formatPoints(curve)}
            fill="none"
            stroke={colors.text}
            strokeLinejoin="round"
            strokeWidth={RULE_WIDTH}
          />
          <Circle
            cx={getX(goal)}
            cy={getY(goal)}
            r={MARKER_RADIUS}
            fill={colors.success}
            {...outline}
          />
          <Circle
            cx={getX(latest)}
            cy={getY(latest)}
            r={MARKER_RADIUS}
            fill={colors.primary}
            {...outline}
          />
        </Svg>
      </Column>
      <Row justifyContent="space-between">
        <Text variant="caption">{formatLocalDate(first.date, 'MMM d')}</Text>
        <Text variant="caption">{goalDate}</Text>
      </Row>
    </Card>
  );
}
