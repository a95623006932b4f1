import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useWordProgress } from '@/hooks/use-progress';
import { useLearnerStores } from '@/hooks/use-runtime';
import type { Word } from '@/shared/catalog/word-schema';

export function MarkButtons({ word }: { word: Word }): ReactElement {
  const { changeProgress } = useLearnerStores().progress;
  const { favorite, bookmarked } = useWordProgress(word);

  return (
    <>
      <IconButton
        label="Favorite"
        icon={favorite ? 'heart' : 'heart-outline'}
        color={favorite ? 'danger' : 'text'}
        isChecked={favorite}
        onPress={() => changeProgress(word.id, { favorite: !favorite })}
      />
      <IconButton
        label="Bookmark"
        icon={bookmarked ? 'bookmark' : 'bookmark-outline'}
        color={bookmarked ? 'linkText' : 'text'}
        isChecked={bookmarked}
        onPress={() => changeProgress(word.id, { bookmarked: !bookmarked })}
      />
    </>
  );
}
