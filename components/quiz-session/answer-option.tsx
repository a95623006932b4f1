import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Card } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

const NEUTRAL_APPEARANCE = {
  color: 'surface',
  textColor: 'text',
  icon: undefined,
  labelSuffix: '',
} as const;
const APPEARANCES = {
  selectable: NEUTRAL_APPEARANCE,
  unchosen: NEUTRAL_APPEARANCE,
  correct: {
    color: 'success',
    textColor: 'textOnFill',
    icon: 'checkmark',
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

interface AnswerOptionProps {
  text: string;
  state: OptionState;
  onPress: () => void;
}

export function AnswerOption({ text, state, onPress }: AnswerOptionProps): ReactElement {
  const { color, textColor, icon, labelSuffix } = APPEARANCES[state];
  return (
    <Touchable
      aria-label={text + labelSuffix}
      testID="answer-option"
      disabled={state !== 'selectable'}
      // An answered option is still there to be read, so it is not dimmed.
      style={{ opacity: 1 }}
      onPress={onPress}
    >
      {(isPressed) => (
        <Card
          alignItems="center"
          backgroundColor={isPressed ? '$tint' : `$${color}`}
          flexDirection="row"
          minHeight={60}
          paddingVertical="$md"
          y={isPressed ? 2 : 0}
        >
          <Text variant="label" color={`$${textColor}`} flex={1}>
            {text}
          </Text>
          {icon && <Icon name={icon} color={textColor} size={22} />}
        </Card>
      )}
    </Touchable>
  );
}
