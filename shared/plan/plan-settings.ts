import { pick } from 'es-toolkit/object/pick';

import type { Settings, SettingsFields } from '@/shared/settings/settings';

export const PLAN_FIELDS = ['selectedExam', 'examDate', 'dailyMinutes'] as const;

/** The settings that make sense only together. */
export type PlanSettings = Pick<SettingsFields, (typeof PLAN_FIELDS)[number]>;

export function getPlanSettings(settings: PlanSettings): PlanSettings {
  return pick(settings, PLAN_FIELDS);
}

/** True if the learner has set or accepted any part of the plan. */
export function hasChosenPlan({ fieldUpdatedAt }: Settings): boolean {
  return PLAN_FIELDS.some((field) => fieldUpdatedAt[field]);
}
