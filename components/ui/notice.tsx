import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Icon, type IconName } from './icon';
import { Card, Row } from './layout';
import { Text } from './text';

interface NoticeProps {
  message: string;
  icon?: IconName;
  /** Inverts the colours, for a notice that floats above other content. */
  isFloating?: boolean;
  /** An action, shown below the message. */
  children?: ReactNode;
}

/** A message that a screen reader announces when it appears. */
export function Notice({
  message,
  icon = 'information-circle',
  isFloating = false,
  children,
}: NoticeProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  const color = isFloating ? 'background' : 'text';
  return (
    <Card backgroundColor={isFloating ? '$text' : '$tint'} padding="$md">
      <Row>
        <Icon name={icon} color={color} />
        <Text variant="label" role="alert" color={`$${color}`} flex={1}>
          {message}
        </Text>
      </Row>
      {children}
    </Card>
  );
}
