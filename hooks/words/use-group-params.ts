import { useLocalSearchParams } from 'expo-router';

import { useCatalog } from '@/hooks/use-catalog';
import { examCodeSchema, type ExamSelection } from '@/shared/catalog/exams';
import { resolveWordGroup, type WordGroup } from '@/shared/words/word-group';
import { wordGroupKeySchema } from '@/shared/words/word-selection';

interface GroupParams {
  /** `undefined` if the route's `type` and `id` name no group. */
  group: WordGroup | undefined;
  /** `null` (all exams) unless the route's `exam` is an exam code. */
  exam: ExamSelection;
}

/** Reads the parameters of a route under `/group`. */
export function useGroupParams(): GroupParams {
  const catalog = useCatalog();
  const { type, id, exam } = useLocalSearchParams();
  const groupKey = wordGroupKeySchema.safeParse({ type, id }).data;
  return {
    group: groupKey && resolveWordGroup(catalog, groupKey),
    exam: examCodeSchema.safeParse(exam).data ?? null,
  };
}
