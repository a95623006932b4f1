import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LockedWordScreen } from '@/components/bonus/locked-word-screen';
import { MissingWordScreen } from '@/components/my-words/deleted-screen';
import { useCatalog } from '@/hooks/use-catalog';
import { useProgressView } from '@/hooks/use-progress';

import { WordEntry } from './word-entry';

export function WordDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const word = useCatalog().getWord(id);
  const progressView = useProgressView();

  if (!word) return <MissingWordScreen wordId={id} />;
  if (progressView.isLocked(word)) return <LockedWordScreen word={word} />;
  return <WordEntry key={word.id} word={word} />;
}
