import { styled, View } from '@tamagui/core';

import { CONTENT_WIDTH_STYLE, OUTLINE_WIDTH } from '@/constants/theme';

export const Column = View;

export const ContentColumn = styled(View, CONTENT_WIDTH_STYLE);

export const Row = styled(View, { flexDirection: 'row', alignItems: 'center', gap: '$sm' });

export const Card = styled(View, {
  backgroundColor: '$surface',
  borderColor: '$outline',
  borderRadius: '$md',
  borderWidth: OUTLINE_WIDTH,
  gap: '$sm',
  padding: '$lg',
});
