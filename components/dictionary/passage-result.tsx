import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Footer } from '@/components/ui/footer';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { RowList } from '@/components/ui/row-list';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { WordRow } from '@/components/words/list/word-row';
import { usePassageResult, type PassageItem } from '@/hooks/dictionary/use-passage-result';
import { useSetting } from '@/hooks/use-setting';
import { getHeadword } from '@/shared/catalog/localize-word';
import { extractExcerpt, type PassageWord } from '@/shared/dictionary/passage-words';
import { formatCount } from '@/shared/text/format-count';

import { TargetListRow } from './target-list-row';

interface PassageResultProps {
  passageWords: PassageWord[];
  onEdit: () => void;
}

function describeWords(count: number, isMastered: boolean): string {
  return isMastered
    ? formatCount(count, 'mastered word')
    : `${formatCount(count, 'word')} to learn`;
}

function Excerpt({ passageWord }: { passageWord: PassageWord }): ReactElement {
  const { before, after } = extractExcerpt(passageWord);
  return (
    <Text variant="caption" paddingTop="$xxs">
      “{before}
      <Text variant="caption" color="$text" fontFamily="$heavy">
        {passageWord.term}
      </Text>
      {after}”
    </Text>
  );
}

export function PassageResult({ passageWords, onEdit }: PassageResultProps): ReactElement {
  const { rows, isMasteredShown, hiddenCount, toggleMastered, listName, selectList, addWords } =
    usePassageResult(passageWords);
  const [accent] = useSetting('accent');
  const addableRows = rows.filter(({ status }) => status === 'addable');
  const toggleButton = hiddenCount > 0 && (
    <TextButton
      label={`Show ${describeWords(hiddenCount, !isMasteredShown)}`}
      onPress={toggleMastered}
    />
  );

  function renderRow(row: PassageItem): ReactElement {
    const { word, status } = row;
    const isAdded = status === 'added';
    return (
      <Row gap="$xxs">
        <Column flex={1}>
          <WordRow word={word} detail={word.definitions[0]}>
            <Excerpt passageWord={row} />
          </WordRow>
        </Column>
        {status !== 'locked' && (
          <IconButton
            label={`${isAdded ? 'Added' : 'Add'} ${getHeadword(word, accent)}`}
            icon={isAdded ? 'checkmark' : 'add'}
            isDisabled={isAdded}
            onPress={() => addWords([row])}
          />
        )}
      </Row>
    );
  }

  if (rows.length === 0) {
    return (
      <EmptyState
        title="No new words here"
        hint="This passage has no exam words that you still need to master. Try another passage or exam."
      >
        <Button label="Edit passage" onPress={onEdit} />
        {toggleButton}
      </EmptyState>
    );
  }

  return (
    <>
      <RowList
        items={rows}
        renderRow={renderRow}
        header={
          <Column gap="$xxs">
            <TargetListRow listName={listName} onSelect={selectList} />
            <Row flexWrap="wrap" justifyContent="space-between" rowGap={0}>
              <Text variant="overline" role="heading">
                {describeWords(rows.length, isMasteredShown)}
              </Text>
              <TextButton label="Edit passage" onPress={onEdit} />
            </Row>
            {toggleButton && <Row>{toggleButton}</Row>}
          </Column>
        }
      />
      {addableRows.length > 0 && (
        <Footer>
          <Button
            label={`Add ${formatCount(addableRows.length, 'word')}`}
            onPress={() => addWords(addableRows)}
          />
        </Footer>
      )}
    </>
  );
}
