import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Card, Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

const ICON_SIZE = 20;

const APPEARANCES = {
  unchosen: { color: 'surface', textColor: 'text', icon: undefined, labelSuffix: '' },
  chosen: { color: 'primary', textColor: 'textOnFill', icon: 'radio-button-on', labelSuffix: '' },
  correct: {
    color: 'success',
    textColor: 'textOnFill',
    icon: 'checkmark',
    labelSuffix: ', correct answer',
  },
  missed: {
    color: 'success',
    textColor: 'textOnFill',
    icon: 'arrow-back',
    labelSuffix: ', correct answer',
  },
  incorrect: {
    color: 'danger',
    textColor: 'textOnFill',
    icon: 'close',
    labelSuffix: ', your answer, incorrect',
  },
} as const;

export type OptionState = keyof typeof APPEARANCES;

interface OptionButtonProps {
  text: string;
  role: 'button' | 'radio' | 'checkbox';
  state: OptionState;
  isDisabled: boolean;
  onPress: () => void;
}

export function OptionButton({
  text,
  role,
  state,
  isDisabled,
  onPress,
}: OptionButtonProps): ReactElement {
  const { color, textColor, icon, labelSuffix } = APPEARANCES[state];
  return (
    <Touchable
      role={role}
      aria-label={text + labelSuffix}
      aria-checked={role === 'button' ? undefined : state === 'chosen'}
      testID="answer-option"
      disabled={isDisabled}
      // An answered option is still there to be read, so it is not dimmed.
      style={{ opacity: 1 }}
      onPress={onPress}
    >
      {(isPressed) => (
        <Card
          alignItems="center"
          backgroundColor={isPressed && state === 'unchosen' ? '$tint' : `$${color}`}
          flexDirection="row"
          gap="$xxs"
          justifyContent="space-between"
          minHeight={52}
          paddingLeft="$md"
          paddingRight="$sm"
          paddingVertical="$sm"
          y={isPressed ? 2 : 0}
        >
          <Text variant="label" color={`$${textColor}`} flexShrink={1}>
            {text}
          </Text>
          {/* The icon's width is reserved, so that choosing an option does not reflow the grid. */}
          <Column width={ICON_SIZE}>
            {icon && <Icon name={icon} color={textColor} size={ICON_SIZE} />}
          </Column>
        </Card>
      )}
    </Touchable>
  );
}
