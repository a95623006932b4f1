import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';
import type { Word } from '@/shared/catalog/word-schema';

const MIN_FONT_SIZE = 17;
const MAX_FONT_SIZE = 34;
const LINE_HEIGHT_RATIO = 1.3;
/** The width of a typical Nunito Black letter, with a margin, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.6;

interface HeadwordProps {
  word: Word;
  color?: ColorName;
  textAlign?: 'left' | 'center';
}

/** The headword in display type, reduced until it fits on one line. At `MIN_FONT_SIZE` it wraps. */
export function Headword({
  word,
  color = 'text',
  textAlign = 'left',
}: HeadwordProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const singleLineFontSize = width / (word.headword.length * GLYPH_WIDTH_RATIO);
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(MAX_FONT_SIZE, singleLineFontSize));

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width || Infinity)}>
      <Text
        variant="display"
        role="heading"
        allowFontScaling={false}
        color={`$${color}`}
        fontSize={fontSize}
        lineHeight={fontSize * LINE_HEIGHT_RATIO}
        textAlign={textAlign}
      >
        {word.headword}
      </Text>
    </View>
  );
}
