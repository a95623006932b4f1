// react-native-android-widget calls components as plain functions, so they must use no hooks.
'use no memo';

import { createURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import {
  FlexWidget,
  ImageWidget,
  TextWidget,
  type HexColor,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import {
  FONT_FAMILIES,
  OUTLINE_WIDTH,
  SPACING,
  THEME_COLORS,
  type ColorName,
  type ThemeName,
} from '@/constants/theme';
import {
  getPeriod,
  getWidgetWord,
  type WidgetName,
  type WidgetSnapshot,
  type WidgetWord,
} from '@/shared/widgets/widget-snapshot';

const LARK_IMAGE = require('./images/lark.png') as number;
const LARK_SIZE = 60;
const MIN_WIDTH_FOR_MASCOT = 280;
/** The largest radius to which a launcher clips a widget. A smaller one would cut the outline. */
const CORNER_RADIUS = 28;
const TITLE_HEIGHT = 16;
const HEADWORD_HEIGHT = 38;
const DEFINITION_LINE_HEIGHT = 18;

const APPEARANCES: Record<WidgetName, { title: string; background: ColorName }> = {
  WordOfTheDay: { title: 'Word of the day', background: 'deckBackground' },
  Study: { title: 'Study', background: 'surface' },
};

const ALL_MASTERED_TEXT = {
  headword: 'All mastered!',
  definition: 'Take a quiz to keep your words fresh.',
};

/** In density-independent pixels. */
interface WidgetSize {
  width: number;
  height: number;
}

interface WordWidgetProps {
  widgetName: WidgetName;
  word: WidgetWord | undefined;
  size: WidgetSize;
  themeName: ThemeName;
}

function countDefinitionLines(widgetHeight: number): number {
  const availableHeight = widgetHeight - 2 * SPACING.sm - TITLE_HEIGHT - HEADWORD_HEIGHT;
  const lineHeight = DEFINITION_LINE_HEIGHT * PixelRatio.getFontScale();
  return Math.max(1, Math.floor(availableHeight / lineHeight));
}

function MascotBadge({ color }: { color: HexColor }): ReactElement {
  return (
    <FlexWidget
      style={{
        backgroundColor: color,
        borderRadius: LARK_SIZE / 2 + SPACING.md,
        marginLeft: SPACING.sm,
        padding: SPACING.md,
      }}
    >
      <ImageWidget image={LARK_IMAGE} imageHeight={LARK_SIZE} imageWidth={LARK_SIZE} />
    </FlexWidget>
  );
}

function WordWidget({ widgetName, word, size, themeName }: WordWidgetProps): ReactElement {
  const colors = THEME_COLORS[themeName] as Record<ColorName, HexColor>;
  const { title, background } = APPEARANCES[widgetName];
  const { headword, definition } = word ?? ALL_MASTERED_TEXT;
  const heavyTextStyle = {
    adjustsFontSizeToFit: true,
    color: colors.text,
    fontFamily: FONT_FAMILIES.heavy,
    width: 'match_parent',
  } as const;

  return (
    <FlexWidget
      accessibilityLabel={`${title}: ${headword}. ${definition}`}
      clickAction="OPEN_URI"
      clickActionData={{ uri: createURL(word ? `word/${word.id}` : 'quiz') }}
      style={{
        alignItems: 'center',
        backgroundColor: colors[background],
        borderColor: colors.outline,
        borderRadius: CORNER_RADIUS,
        borderWidth: OUTLINE_WIDTH,
        flexDirection: 'row',
        height: 'match_parent',
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        width: 'match_parent',
      }}
    >
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <TextWidget
          allowFontScaling={false}
          maxLines={1}
          style={{ ...heavyTextStyle, fontSize: 11, height: TITLE_HEIGHT, letterSpacing: 1 }}
          text={title.toUpperCase()}
        />
        <TextWidget
          allowFontScaling={false}
          maxLines={1}
          style={{ ...heavyTextStyle, fontSize: 26, height: HEADWORD_HEIGHT }}
          text={headword}
        />
        <TextWidget
          maxLines={countDefinitionLines(size.height)}
          style={{
            color: colors.text,
            fontFamily: FONT_FAMILIES.body,
            fontSize: 14,
            lineHeight: DEFINITION_LINE_HEIGHT,
          }}
          text={definition}
          truncate="END"
        />
      </FlexWidget>
      {size.width >= MIN_WIDTH_FOR_MASCOT && <MascotBadge color={colors.mascotBackground} />}
    </FlexWidget>
  );
}

/** Renders the current word of `snapshot` in both themes. The launcher shows the system's theme. */
export function renderWordWidget(
  widgetName: WidgetName,
  snapshot: WidgetSnapshot,
  size: WidgetSize,
): WidgetRepresentation {
  const word = getWidgetWord(snapshot, getPeriod(widgetName, Date.now()));
  return {
    light: <WordWidget widgetName={widgetName} word={word} size={size} themeName="light" />,
    dark: <WordWidget widgetName={widgetName} word={word} size={size} themeName="dark" />,
  };
}
