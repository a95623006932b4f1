import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Card } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { openWord } from '@/hooks/navigation';
import { useHeadword } from '@/hooks/words/use-headword';
import type { Word } from '@/shared/catalog/word-schema';
import type { WordStage } from '@/shared/plan/word-stage';

import { STAGE_STYLES } from './stage-styles';

/** Three to a row. A long headword or large text widens its tile instead of being cut. */
const TILE_STYLE: ViewStyle = { flexGrow: 1, minWidth: '31.5%', maxWidth: '100%' };

export function WordTile({ word, stage }: { word: Word; stage: WordStage }): ReactElement {
  const headword = useHeadword(word);
  const { fillColor, textColor, icon } = STAGE_STYLES[stage];
  return (
    <Touchable
      aria-label={`${headword}, ${stage}`}
      style={TILE_STYLE}
      onPress={() => openWord(word.id)}
    >
      {(isPressed) => (
        <Card
          alignItems="center"
          backgroundColor={`$${fillColor}`}
          flexDirection="row"
          gap={2}
          justifyContent="center"
          minHeight={MIN_TOUCH_TARGET}
          padding="$xxs"
          y={isPressed ? 2 : 0}
        >
          {icon && <Icon name={icon} size={13} color={textColor} />}
          <Text variant="label" color={`$${textColor}`} flexShrink={1} fontSize={13}>
            {headword}
          </Text>
        </Card>
      )}
    </Touchable>
  );
}
