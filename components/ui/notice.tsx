import type { ReactElement, ReactNode } from 'react';

import { LIMITED_FONT_SCALE, type ColorName } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

import { Icon, type IconName } from './icon';
import { Card, Row } from './layout';
import { Text } from './text';

interface NoticeLineProps {
  message: string;
  icon: IconName;
  color: ColorName;
  maxFontScale?: number;
}

/** A message that a screen reader announces when it appears. */
export function NoticeLine({ message, icon, color, maxFontScale }: NoticeLineProps): ReactElement {
  useAnnouncement(message);

  return (
    <Row>
      <Icon name={icon} color={color} />
      <Text
        variant="label"
        role="alert"
        color={`$${color}`}
        flex={1}
        maxFontSizeMultiplier={maxFontScale}
      >
        {message}
      </Text>
    </Row>
  );
}

interface NoticeProps {
  message: string;
  icon?: IconName;
  /** Inverts the colours and limits the font scale, for a notice that covers other content. */
  isFloating?: boolean;
  /** An action, shown below the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  icon = 'information-circle',
  isFloating = false,
  children,
}: NoticeProps): ReactElement {
  return (
    <Card backgroundColor={isFloating ? '$text' : '$tint'} padding="$md">
      <NoticeLine
        message={message}
        icon={icon}
        color={isFloating ? 'background' : 'text'}
        maxFontScale={isFloating ? LIMITED_FONT_SCALE : undefined}
      />
      {children}
    </Card>
  );
}
