import { useEffect } from 'react';

import { useLearnerStores, useRuntime } from '@/hooks/use-runtime';

/** Home asks which plan to follow. A learner who signed in on another screen is told to look there. */
export function usePlanConflictToast(): void {
  const { overlay } = useRuntime();
  const { planConflict } = useLearnerStores();
  useEffect(
    () =>
      planConflict.subscribe(({ guestPlan }) => {
        if (guestPlan)
          overlay.showToast('Your account has a different study plan. Choose one on Home.');
      }),
    [overlay, planConflict],
  );
}
