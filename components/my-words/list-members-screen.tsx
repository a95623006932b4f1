import { useState, type ReactElement } from 'react';

import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { BackButton } from '@/components/ui/back-button';
import { Header } from '@/components/ui/header';
import { RowList } from '@/components/ui/row-list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useListParam } from '@/hooks/my-words/use-list-param';
import { useSetting } from '@/hooks/use-setting';
import { getHeadword } from '@/shared/catalog/localize-word';
import { isPermanentMember, MY_WORDS_LIST_ID } from '@/shared/my-words/word-list';

import { MemberSwitch } from './member-switch';

export function ListMembersScreen(): ReactElement {
  const list = useListParam('id');
  const [accent] = useSetting('accent');
  // Read once, so that a removed word keeps its row and can be added back.
  const [words] = useState(() => list?.entries.map((entry) => entry.word) ?? []);
  if (!list) return <NotFoundScreen subject="list" />;

  return (
    <Screen>
      <Header title="Remove words" left={<BackButton />} />
      <RowList
        header={
          <Text color="$mutedText" paddingBottom="$md">
            Switch a word off to take it out of “{list.name}”. Your progress stays.
            {list.id === MY_WORDS_LIST_ID &&
              ' To remove a word that you wrote, open it and choose Delete.'}
          </Text>
        }
        items={words.filter((word) => !isPermanentMember(list.id, word))}
        renderRow={(word) => (
          <MemberSwitch title={getHeadword(word, accent)} listId={list.id} wordId={word.id} />
        )}
      />
    </Screen>
  );
}
