import { useLearnerStores, useServices } from '@/hooks/use-runtime';
import { useStoreWhileFocused } from '@/hooks/use-store-while-focused';
import { useToday } from '@/hooks/use-today';
import { countStreakDays } from '@/shared/plan/streak';
import { getUtcOffsetMinutes } from '@/shared/time/local-date';

export function useStreakDayCount(): number {
  const { getCurrentTime } = useServices();
  const studyDays = useStoreWhileFocused(useLearnerStores().studyDays).listStudyDays();
  const date = useToday();
  return countStreakDays(studyDays, {
    date,
    utcOffsetMinutes: getUtcOffsetMinutes(getCurrentTime()),
  });
}
