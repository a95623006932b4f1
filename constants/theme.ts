const INK = '#1A1A1A';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  tint: '#F0F6FF',
  deckBackground: '#5C94FC',
  mascotBackground: '#E8F2FF',
  outline: INK,
  primary: '#5C94FC',
  buttonEdge: '#3A6BC8',
  success: '#30D158',
  danger: '#E85D4C',
  strongStage: '#A9C6FF',
  learningStage: '#FFE08A',
  text: INK,
  mutedText: '#565C6B',
  disabledText: '#B4BAC7',
  linkText: '#3A6BC8',
  successText: '#17762F',
  dangerText: '#B93425',
  /** Text on `primary`, `success` and `danger`. */
  textOnFill: INK,
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#0B1430',
  surface: '#16224A',
  tint: '#1F2E5E',
  deckBackground: '#1B3573',
  mascotBackground: '#8FB6FF',
  outline: '#7F93C8',
  primary: '#8FB6FF',
  text: '#F0F6FF',
  mutedText: '#A9B8DC',
  disabledText: '#4A5A8A',
  linkText: '#8FB6FF',
  successText: '#5BE37D',
  dangerText: '#FF8E80',
};

export const THEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };
export type ThemeName = keyof typeof THEME_COLORS;

export const SPACING = { xxs: 4, xs: 6, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const RADII = { sm: 8, md: 12, lg: 20, round: 999 };
export const DURATIONS_MS = { fast: 140, normal: 240 };

export const OUTLINE_WIDTH = 2;
export const RULE_WIDTH = 3;
export const MIN_TOUCH_TARGET = 44;
/** A touch that moves further is a scroll or a drag. */
export const MAX_TAP_DISTANCE = 10;
export const DISABLED_OPACITY = 0.45;

export const MAX_CONTENT_WIDTH = 600;
/** Fills a phone's width, and makes a centred column on a tablet. */
export const CONTENT_WIDTH_STYLE = {
  alignSelf: 'center',
  maxWidth: MAX_CONTENT_WIDTH,
  width: '100%',
} as const;

/** The largest font scale for text that is already large or that sits in a part that cannot scroll. */
export const LIMITED_FONT_SCALE = 1.3;

export const FONT_FAMILIES = {
  body: 'Nunito_600SemiBold',
  bold: 'Nunito_800ExtraBold',
  heavy: 'Nunito_900Black',
};
