import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/use-catalog';
import type { Word } from '@/shared/catalog/word-schema';
import { isPermanentMember } from '@/shared/my-words/word-list';

import { MemberSwitch } from './member-switch';

/** Names the lists that have `word`, and opens a sheet to change them. */
export function WordListsRow({ word }: { word: Word }): ReactElement {
  const lists = useCatalog().listWordLists();
  const [isOpen, setIsOpen] = useState(false);
  const listNames = lists
    .filter(
      ({ id, entries }) =>
        isPermanentMember(id, word) || entries.some((entry) => entry.word.id === word.id),
    )
    .map((list) => list.name);

  return (
    <>
      <ListRow
        title="Add to a list"
        subtitle={listNames.length > 0 ? `In ${listNames.join(', ')}` : undefined}
        icon="list"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Lists" onClose={() => setIsOpen(false)}>
          {word.isCustom && <Text variant="caption">Your own words are always in My words.</Text>}
          {lists
            .filter(({ id }) => !isPermanentMember(id, word))
            .map(({ id, name }) => (
              <MemberSwitch key={id} title={name} listId={id} wordId={word.id} />
            ))}
          <Button
            label="New list"
            icon="add"
            tone="neutral"
            onPress={() => router.push({ pathname: '/lists/new', params: { wordId: word.id } })}
          />
        </Sheet>
      )}
    </>
  );
}
