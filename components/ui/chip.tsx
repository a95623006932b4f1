import type { ReactElement } from 'react';

import { MIN_TOUCH_TARGET, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Card } from './layout';
import { RaisedSurface } from './raised-surface';
import { Text } from './text';
import { Touchable } from './touchable';

const CHIP_HEIGHT = 37;

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibleName?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Makes the chip a radio button with this state. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Reduces the padding, for a chip that its parent stretches. */
  isStretched?: boolean;
  maxFontScale?: number;
}

export function Chip({
  label,
  onPress,
  accessibleName = label,
  icon,
  iconColor,
  isSelected,
  isDisabled,
  isStretched = false,
  maxFontScale,
}: ChipProps): ReactElement {
  const paddingHorizontal = isStretched ? '$xs' : '$md';
  const content = (
    <>
      <Text
        variant="label"
        color={isSelected ? '$textOnFill' : '$text'}
        flexShrink={1}
        fontSize={14}
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </Text>
      {icon && <Icon name={icon} color={iconColor} size={16} />}
    </>
  );

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibleName}
      aria-checked={isSelected}
      disabled={isDisabled}
      style={{ flexShrink: 1, paddingVertical: (MIN_TOUCH_TARGET - CHIP_HEIGHT) / 2 }}
      onPress={onPress}
    >
      {(isPressed) =>
        isSelected ? (
          <RaisedSurface
            color="primary"
            minHeight={CHIP_HEIGHT}
            paddingHorizontal={paddingHorizontal}
            isPressed={isPressed}
          >
            {content}
          </RaisedSurface>
        ) : (
          <Card
            alignItems="center"
            backgroundColor={isPressed ? '$tint' : '$surface'}
            flexDirection="row"
            gap="$xs"
            justifyContent="center"
            minHeight={CHIP_HEIGHT}
            paddingHorizontal={paddingHorizontal}
            paddingVertical="$xs"
            y={isPressed ? 2 : 0}
          >
            {content}
          </Card>
        )
      }
    </Touchable>
  );
}
