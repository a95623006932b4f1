import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Icon, type IconName } from './icon';
import { Card, Row } from './layout';
import { Text } from './text';

interface NoticeProps {
  message: string;
  icon?: IconName;
  /** An action, shown below the message. */
  children?: ReactNode;
}

/** A message that a screen reader announces when it appears. */
export function Notice({
  message,
  icon = 'information-circle',
  children,
}: NoticeProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Card backgroundColor="$tint" padding="$md">
      <Row>
        <Icon name={icon} />
        <Text variant="label" role="alert" flex={1}>
          {message}
        </Text>
      </Row>
      {children}
    </Card>
  );
}
