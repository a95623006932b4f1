import { styled, View } from '@tamagui/core';

import { RULE_WIDTH } from '@/constants/theme';

/** A bar that stays below a screen's scrolling content. */
export const Footer = styled(View, {
  borderTopColor: '$outline',
  borderTopWidth: RULE_WIDTH,
  gap: '$xxs',
  paddingHorizontal: '$lg',
  paddingVertical: '$sm',
});
