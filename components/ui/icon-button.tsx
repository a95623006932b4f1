import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Card } from './layout';
import { Touchable } from './touchable';

const DIAMETER = 36;

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  /** Makes the button a toggle with this state. */
  isChecked?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  isChecked,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
    >
      {(isPressed) => (
        <Card
          alignItems="center"
          alignSelf="center"
          backgroundColor={isPressed ? '$tint' : '$surface'}
          borderRadius="$round"
          height={DIAMETER}
          justifyContent="center"
          padding={0}
          scale={isPressed ? 0.92 : 1}
          width={DIAMETER}
        >
          <Icon name={icon} color={color} size={18} />
        </Card>
      )}
    </Touchable>
  );
}
