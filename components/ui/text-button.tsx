import type { ReactElement } from 'react';

import { Text } from './text';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
}

/** A minor action that looks like a link. */
export function TextButton({ label, onPress }: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      {(isPressed) => (
        <Text
          variant="label"
          color={isPressed ? '$text' : '$linkText'}
          fontSize={13}
          textAlign="center"
          textDecorationLine="underline"
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}
