import { styled, Text as TamaguiText } from '@tamagui/core';

import { LIMITED_FONT_SCALE } from '@/constants/theme';

export const Text = styled(TamaguiText, {
  color: '$text',
  fontFamily: '$body',
  fontSize: 16,
  lineHeight: 23,
  textAlign: 'left',

  variants: {
    variant: {
      display: {
        fontFamily: '$heavy',
        fontSize: 34,
        lineHeight: 44,
        maxFontSizeMultiplier: LIMITED_FONT_SCALE,
      },
      title: {
        fontFamily: '$heavy',
        fontSize: 22,
        lineHeight: 29,
        maxFontSizeMultiplier: LIMITED_FONT_SCALE,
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
