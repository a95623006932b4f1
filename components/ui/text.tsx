import { styled, Text as TamaguiText, type GetProps } from '@tamagui/core';
import type { ReactElement } from 'react';

import { LIMITED_FONT_SCALE } from '@/constants/theme';

const StyledText = styled(TamaguiText, {
  color: '$text',
  fontFamily: '$body',
  fontSize: 16,
  lineHeight: 23,
  minWidth: 0,
  textAlign: 'left',

  variants: {
    variant: {
      display: {
        fontFamily: '$heavy',
        fontSize: 34,
        lineHeight: 44,
      },
      title: {
        fontFamily: '$heavy',
        fontSize: 22,
        lineHeight: 29,
      },
      heading: { fontFamily: '$bold', fontSize: 18, lineHeight: 25 },
      label: { fontFamily: '$bold', fontSize: 15, lineHeight: 21 },
      caption: { color: '$mutedText', fontSize: 13, lineHeight: 18 },
      overline: {
        color: '$mutedText',
        fontFamily: '$heavy',
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1,
        textTransform: 'uppercase',
      },
    },
  } as const,
});

type TextProps = GetProps<typeof StyledText>;

/** Large type grows less than body text, but is still the larger of the two at a font scale of 2. */
const MAX_FONT_SCALES: Partial<Record<NonNullable<TextProps['variant']>, number>> = {
  display: LIMITED_FONT_SCALE,
  title: 1.6,
};

export function Text(props: TextProps): ReactElement {
  return (
    <StyledText
      maxFontSizeMultiplier={props.variant && MAX_FONT_SCALES[props.variant]}
      {...props}
    />
  );
}
