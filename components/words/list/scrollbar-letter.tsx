import { memo, type ReactElement } from 'react';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

interface ScrollbarLetterProps {
  letter: string;
  isAvailable: boolean;
  isCurrent: boolean;
}

export const ScrollbarLetter = memo(function ScrollbarLetter({
  letter,
  isAvailable,
  isCurrent,
}: ScrollbarLetterProps): ReactElement {
  const availableColor = isCurrent ? '$textOnFill' : '$linkText';
  return (
    <Column flex={1} justifyContent="center" width={20}>
      <Text
        allowFontScaling={false}
        backgroundColor={isAvailable && isCurrent ? '$primary' : 'transparent'}
        borderRadius={6}
        color={isAvailable ? availableColor : '$disabledText'}
        fontFamily="$heavy"
        fontSize={11}
        lineHeight={14}
        overflow="hidden"
        position="absolute"
        textAlign="center"
        width="100%"
      >
        {letter}
      </Text>
    </Column>
  );
});
