import { Fragment, type ReactElement } from 'react';
import Svg, { Circle, Line, Polyline, Text as SvgText } from 'react-native-svg';

import { Card } from '@/components/ui/layout';
import { FONT_FAMILIES } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';

const WIDTH = 320;
const HEIGHT = 120;
const PLOT_AREA = { left: 42, top: 10, width: 268, height: 100 };
const GRID_PERCENTAGES = [0, 50, 100];

function getY(percentage: number): number {
  return PLOT_AREA.top + PLOT_AREA.height * (1 - percentage / 100);
}

/** A line chart of `percentages`, oldest first. */
export function ScoreChart({ percentages }: { percentages: number[] }): ReactElement {
  const colors = useThemeColors();
  const points = percentages.map((percentage, index) => ({
    x: PLOT_AREA.left + (PLOT_AREA.width * (index + 0.5)) / percentages.length,
    y: getY(percentage),
  }));
  const textEquivalent = percentages.map((percentage) => `${percentage}%`).join(', ');

  return (
    <Card
      accessible
      role="img"
      aria-label={`Past scores, oldest first: ${textEquivalent}`}
      padding="$sm"
    >
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {GRID_PERCENTAGES.map((percentage) => (
          <Fragment key={percentage}>
            <SvgText
              x={PLOT_AREA.left - 10}
              y={getY(percentage) + 4}
              fill={colors.mutedText}
              fontFamily={FONT_FAMILIES.body}
              fontSize={12}
              textAnchor="end"
            >
              {percentage}
            </SvgText>
            <Line
              x1={PLOT_AREA.left}
              x2={PLOT_AREA.left + PLOT_AREA.width}
              y1={getY(percentage)}
              y2={getY(percentage)}
              stroke={colors.disabledText}
            />
          </Fragment>
        ))}
        {points.length > 1 && (
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.linkText}
            strokeWidth={3}
          />
        )}
        {points.map(({ x, y }) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={4.5}
            fill={colors.primary}
            stroke={colors.outline}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </Card>
  );
}
