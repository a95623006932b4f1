import type { ReactElement } from 'react';
import { ActivityIndicator, Text, useWindowDimensions } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { useThemeName } from '@/hooks/use-theme-colors';
import type { SignInProvider } from '@/shared/api/auth-protocol';

import { APPLE_LOGO_XML, GOOGLE_LOGO_XML } from './provider-logos';

// Apple requires a title of 43% of the height, and each brand requires equal prominence.
const HEIGHT = 44;
const FONT_SIZE = 19;
/** The largest font scale at which the titles fit on one line at 320 pt. */
const MAX_SCALE = 1.15;
const PRESSED_OPACITY = 0.7;

/** Each brand's guidelines set these values, so they do not come from the theme. */
const BRANDS = {
  google: {
    label: 'Continue with Google',
    font: { fontFamily: 'GoogleSans_500Medium' },
    logo: { xml: GOOGLE_LOGO_XML, width: 20, height: 20, gap: 12 },
    light: { fill: '#FFFFFF', stroke: '#747775', text: '#1F1F1F' },
    // The G must be on a white background.
    dark: { fill: '#FFFFFF', stroke: '#747775', text: '#1F1F1F' },
  },
  apple: {
    label: 'Continue with Apple',
    font: { fontWeight: '500' },
    logo: { xml: APPLE_LOGO_XML, width: 24, height: HEIGHT, gap: 0 },
    light: { fill: '#000000', stroke: '#000000', text: '#FFFFFF' },
    dark: { fill: '#FFFFFF', stroke: '#FFFFFF', text: '#000000' },
  },
} as const;

interface ProviderButtonProps {
  provider: SignInProvider;
  isDisabled: boolean;
  isLoading: boolean;
  onPress: () => void;
}

export function ProviderButton({
  provider,
  isDisabled,
  isLoading,
  onPress,
}: ProviderButtonProps): ReactElement {
  const { label, font, logo } = BRANDS[provider];
  const colors = BRANDS[provider][useThemeName()];
  // The whole button scales, which keeps its proportions.
  const scale = Math.min(useWindowDimensions().fontScale, MAX_SCALE);

  return (
    <Touchable aria-label={label} aria-busy={isLoading} disabled={isDisabled} onPress={onPress}>
      {(isPressed) => (
        <Row
          backgroundColor={colors.fill}
          borderColor={colors.stroke}
          borderRadius="$md"
          borderWidth={1}
          gap={logo.gap}
          height={HEIGHT * scale}
          justifyContent="center"
          opacity={isPressed ? PRESSED_OPACITY : 1}
        >
          {isLoading ? (
            <ActivityIndicator color={colors.text} aria-hidden />
          ) : (
            <>
              <SvgXml
                aria-hidden
                xml={logo.xml}
                color={colors.text}
                width={logo.width * scale}
                height={logo.height * scale}
              />
              <Text
                maxFontSizeMultiplier={MAX_SCALE}
                style={[font, { color: colors.text, fontSize: FONT_SIZE }]}
              >
                {label}
              </Text>
            </>
          )}
        </Row>
      )}
    </Touchable>
  );
}
