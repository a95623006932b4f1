import type { ReactElement } from 'react';

import { Text } from './text';
import { Touchable } from './touchable';

const FONT_SIZES = { small: 13, large: 16 };

interface TextButtonProps {
  label: string;
  onPress: () => void;
  size?: keyof typeof FONT_SIZES;
  isDisabled?: boolean;
}

/** A minor action that looks like a link. */
export function TextButton({
  label,
  onPress,
  size = 'small',
  isDisabled,
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress}>
      {(isPressed) => (
        <Text
          variant="label"
          color={isPressed ? '$text' : '$linkText'}
          fontSize={FONT_SIZES[size]}
          textAlign="center"
          textDecorationLine="underline"
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}
