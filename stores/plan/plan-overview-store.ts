import { memoize } from 'es-toolkit/function/memoize';

import { createPlanOverview, type PlanOverview } from '@/shared/plan/plan-overview';
import type { LocalDate } from '@/shared/time/local-date';
import type { LearnerContext } from '@/stores/learner-context';
import type { ProgressStore } from '@/stores/progress/progress-store';
import { createDerivedStore, type ReadonlyStore } from '@/stores/readonly-store';
import type { SettingsStore } from '@/stores/settings/settings-store';

import type { StudyDayStore } from './study-day-store';

/** An overview reads every started word, so screens and the study session share it until its data changes. */
export type PlanOverviewStore = ReadonlyStore<{ getOverview: (today: LocalDate) => PlanOverview }>;

export function createPlanOverviewStore(
  { words }: LearnerContext,
  progress: ProgressStore,
  settings: SettingsStore,
  studyDays: StudyDayStore,
): PlanOverviewStore {
  return createDerivedStore([words, progress, settings, studyDays], () => {
    const context = {
      catalog: words.getState(),
      progressView: progress.getState(),
      settings: settings.getState(),
    };
    const { listStudyDays, sumPlanMs } = studyDays.getState();
    return {
      getOverview: memoize((today: LocalDate) =>
        createPlanOverview({ ...context, today }, listStudyDays(), sumPlanMs(today)),
      ),
    };
  });
}
