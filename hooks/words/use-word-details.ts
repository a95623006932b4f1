import { useServices } from '@/hooks/use-runtime';
import type { WordDetails } from '@/shared/catalog/word-details-schema';
import type { Word } from '@/shared/catalog/word-schema';

export function useWordDetails(word: Word): WordDetails {
  return useServices().catalog.getDetails(word.id);
}
