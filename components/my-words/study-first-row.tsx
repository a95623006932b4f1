import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useLearnerStores } from '@/hooks/use-runtime';
import { MY_WORDS_LIST_ID, type WordList } from '@/shared/my-words/word-list';

export function StudyFirstRow({ list }: { list: WordList }): ReactElement {
  const { myWords } = useLearnerStores();
  if (list.id === MY_WORDS_LIST_ID)
    return <Text variant="caption">A word that you add here comes next in your plan.</Text>;
  return (
    <SwitchRow
      title="Study first"
      subtitle="Puts these words ahead in your plan"
      isChecked={list.studiedFirstSince !== null}
      onChange={(isStudiedFirst) => myWords.changeList(list.id, { isStudiedFirst })}
    />
  );
}
