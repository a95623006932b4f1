import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { getExamLabel } from '@/components/exam/exam-labels';
import { Card } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useLearnerStores } from '@/hooks/use-runtime';
import type { PlanSettings } from '@/shared/plan/plan-settings';
import { formatLocalDate } from '@/shared/time/format-date';

function describePlan({ selectedExam, examDate, dailyMinutes }: PlanSettings): string {
  const date = examDate ? formatLocalDate(examDate) : 'No exam date';
  return `${getExamLabel(selectedExam)} · ${date} · ${dailyMinutes} min a day`;
}

/** Asks which plan to follow if the guest's and the account's differed at sign-in. */
export function PlanConflictCard(): ReactElement | null {
  const { database, planConflict, settings } = useLearnerStores();
  const { guestPlan } = useStore(planConflict);
  const accountPlan = useStore(settings);
  if (!guestPlan) return null;

  const keepAccountPlan = (): void => planConflict.updateValue({ guestPlan: null });
  const switchToGuestPlan = (): void =>
    database.runTransaction(() => {
      settings.changeSettings(guestPlan);
      planConflict.updateValue({ guestPlan: null });
    });

  return (
    <Card backgroundColor="$tint">
      <Text variant="heading" role="heading">
        Which plan do you want to follow?
      </Text>
      <Text variant="caption">Your words and progress are kept either way.</Text>
      <ListRow
        title="Your account's plan"
        subtitle={describePlan(accountPlan)}
        onPress={keepAccountPlan}
      />
      <ListRow
        title="The plan you made here"
        subtitle={describePlan(guestPlan)}
        onPress={switchToGuestPlan}
      />
    </Card>
  );
}
