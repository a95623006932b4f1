import type { ReactElement, ReactNode } from 'react';

import { OUTLINE_WIDTH, RADII, type ColorName } from '@/constants/theme';

import { Card, Row } from './layout';

const EDGE_HEIGHT = 4;
const PRESS_OFFSET = 3;

interface RaisedSurfaceProps {
  color: ColorName;
  minHeight: number;
  paddingHorizontal: '$xs' | '$md';
  isPressed: boolean;
  children: ReactNode;
}

/** An outlined surface with a blue bottom edge. Pressing lowers it without changing its layout size. */
export function RaisedSurface({
  color,
  minHeight,
  paddingHorizontal,
  isPressed,
  children,
}: RaisedSurfaceProps): ReactElement {
  const offset = isPressed ? PRESS_OFFSET : 0;
  return (
    <Card
      backgroundColor="$buttonEdge"
      marginTop={offset}
      padding={0}
      paddingBottom={EDGE_HEIGHT - offset}
    >
      <Row
        backgroundColor={`$${color}`}
        borderRadius={RADII.md - OUTLINE_WIDTH}
        gap="$xs"
        justifyContent="center"
        minHeight={minHeight - EDGE_HEIGHT - 2 * OUTLINE_WIDTH}
        paddingHorizontal={paddingHorizontal}
        paddingVertical="$xxs"
      >
        {children}
      </Row>
    </Card>
  );
}
