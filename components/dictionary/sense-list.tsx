import { useState, type ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { Touchable } from '@/components/ui/touchable';
import type { DictionarySense } from '@/shared/dictionary/dictionary-entry';
import { formatCount } from '@/shared/text/format-count';

const COLLAPSED_SENSE_COUNT = 3;

function SenseText({ partOfSpeech, definition, example }: DictionarySense): ReactElement {
  return (
    <Column flexShrink={1}>
      <Text>{definition}</Text>
      <Text variant="caption">{example ? `${partOfSpeech} · ${example}` : partOfSpeech}</Text>
    </Column>
  );
}

interface SenseListProps {
  senses: DictionarySense[];
  selectedSense: DictionarySense;
  onSelect: (sense: DictionarySense) => void;
}

export function SenseList({ senses, selectedSense, onSelect }: SenseListProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_SENSE_COUNT);
  if (senses.length === 1) return <SenseText {...selectedSense} />;

  return (
    <Column>
      <Column role="radiogroup" aria-label="Meaning">
        {senses.slice(0, visibleCount).map((sense, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-label={`${sense.partOfSpeech}: ${sense.definition} ${sense.example ?? ''}`.trim()}
            aria-checked={sense === selectedSense}
            onPress={() => onSelect(sense)}
          >
            {(isPressed) => (
              <Row alignItems="flex-start" opacity={isPressed ? 0.6 : 1} paddingVertical="$xs">
                <Icon
                  name={sense === selectedSense ? 'radio-button-on' : 'radio-button-off'}
                  color={sense === selectedSense ? 'linkText' : 'mutedText'}
                />
                <SenseText {...sense} />
              </Row>
            )}
          </Touchable>
        ))}
      </Column>
      {senses.length > visibleCount && (
        <TextButton
          label={formatCount(senses.length - visibleCount, 'more meaning')}
          onPress={() => setVisibleCount(senses.length)}
        />
      )}
    </Column>
  );
}
