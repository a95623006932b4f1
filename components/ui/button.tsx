import { use, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { LIMITED_FONT_SCALE, type ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { IsInFooterContext } from './footer';
import { Icon, type IconName } from './icon';
import { RaisedSurface } from './raised-surface';
import { Text } from './text';
import { Touchable } from './touchable';

const HEIGHTS = { small: 40, medium: 48, large: 56 };

const TONES = {
  primary: { surfaceColor: 'primary', textColor: 'textOnFill' },
  neutral: { surfaceColor: 'surface', textColor: 'text' },
  danger: { surfaceColor: 'danger', textColor: 'textOnFill' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  tone?: keyof typeof TONES;
  size?: keyof typeof HEIGHTS;
  icon?: IconName;
  iconColor?: ColorName;
  /** Shows only `icon`; `label` remains the accessible name. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  isFlexible?: boolean;
  /** In a `Footer` the limit is `LIMITED_FONT_SCALE`, which leaves room for the content above it. */
  maxFontScale?: number;
}

export function Button({
  label,
  onPress,
  tone = 'primary',
  size = 'medium',
  icon,
  iconColor,
  isIconOnly = false,
  isDisabled = false,
  isLoading = false,
  isFlexible = false,
  maxFontScale,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const isInFooter = use(IsInFooterContext);
  const { surfaceColor, textColor } = TONES[tone];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={{ flexGrow: isFlexible ? 1 : 0, maxWidth: '100%' }}
      onPress={onPress}
    >
      {(isPressed) => (
        <RaisedSurface
          color={surfaceColor}
          minHeight={HEIGHTS[size]}
          paddingHorizontal={isFlexible ? '$xs' : '$md'}
          isPressed={isPressed}
        >
          {isLoading && <ActivityIndicator color={colors[textColor]} aria-hidden />}
          {icon && !isLoading && <Icon name={icon} color={iconColor ?? textColor} />}
          {!isIconOnly && (
            <Text
              color={`$${textColor}`}
              flexShrink={1}
              fontFamily="$heavy"
              maxFontSizeMultiplier={isInFooter ? LIMITED_FONT_SCALE : maxFontScale}
              paddingHorizontal={icon || isFlexible ? 0 : '$sm'}
              textAlign="center"
            >
              {label}
            </Text>
          )}
        </RaisedSurface>
      )}
    </Touchable>
  );
}
