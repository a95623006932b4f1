import type { ReactElement, ReactNode } from 'react';

import { LIMITED_FONT_SCALE, RULE_WIDTH } from '@/constants/theme';

import { Row } from './layout';
import { Text } from './text';

export const HEADER_HEIGHT = 52;
/** Fits two icon buttons. Equal side widths keep the title centred. */
const SIDE_WIDTH = 88;

interface HeaderProps {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function Header({ title, left, right }: HeaderProps): ReactElement {
  return (
    <Row
      borderBottomColor="$outline"
      borderBottomWidth={RULE_WIDTH}
      gap={0}
      minHeight={HEADER_HEIGHT + RULE_WIDTH}
      paddingHorizontal="$md"
    >
      <Row flexBasis={SIDE_WIDTH} flexShrink={1} gap={0} minWidth="$touchTarget">
        {left}
      </Row>
      <Text
        role="heading"
        flexGrow={1}
        flexShrink={0}
        maxWidth="80%"
        fontFamily="$heavy"
        letterSpacing={1}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        textAlign="center"
        textTransform="uppercase"
      >
        {title}
      </Text>
      {right ? (
        <Row gap={0} justifyContent="flex-end" minWidth={SIDE_WIDTH}>
          {right}
        </Row>
      ) : (
        <Row flexBasis={SIDE_WIDTH} flexShrink={1} />
      )}
    </Row>
  );
}
