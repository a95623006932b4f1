import { useSetting } from '@/hooks/use-setting';
import { getHeadword } from '@/shared/catalog/localize-word';
import type { Word } from '@/shared/catalog/word-schema';

/** Returns the headword in the learner's spelling, US or British. */
export function useHeadword(word: Word): string {
  const [accent] = useSetting('accent');
  return getHeadword(word, accent);
}
