import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';

import { Icon, type IconName } from './icon';
import { Card, Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const MIN_ROW_HEIGHT = 64;

export interface ListRowProps extends AccessibilityProps {
  title: string;
  onPress: () => void;
  subtitle?: string;
  /** Truncates the title and the subtitle to this many lines each. */
  maxLineCount?: number;
  icon?: IconName;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  /** Moves the accessory to its own line before the title has to wrap. */
  canWrapAccessory?: boolean;
  isDestructive?: boolean;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  onPress,
  subtitle,
  maxLineCount,
  icon,
  accessory,
  canWrapAccessory = false,
  isDestructive = false,
  children,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const color = isDestructive ? 'dangerText' : 'text';
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      {...accessibilityProps}
      onPress={onPress}
    >
      {(isPressed) => (
        <Card
          alignContent="center"
          alignItems="center"
          backgroundColor={isPressed ? '$tint' : '$surface'}
          flexDirection="row"
          flexWrap={canWrapAccessory ? 'wrap' : 'nowrap'}
          gap="$md"
          rowGap="$xxs"
          minHeight={MIN_ROW_HEIGHT}
          paddingVertical="$sm"
          y={isPressed ? 2 : 0}
        >
          {icon && <Icon name={icon} color={color} />}
          <Column flexGrow={1} flexShrink={1}>
            <Text variant="label" color={`$${color}`} numberOfLines={maxLineCount}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" numberOfLines={maxLineCount}>
                {subtitle}
              </Text>
            ) : null}
            {children}
          </Column>
          {accessory ?? <Icon name="chevron-forward" />}
        </Card>
      )}
    </Touchable>
  );
}
