import { useEffect } from 'react';

import { startDeferredUpdates } from '@/hooks/deferred-updates';
import { useLearnerStores, useServices } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';
import { updateStudyWidget, updateWordOfTheDayWidget } from '@/services/widgets/stored-snapshots';

/** Keeps the home screen widgets consistent with the current learner's exam, spelling and marks. */
export function useWidgetUpdates(): void {
  const services = useServices();
  const { progress, words } = useLearnerStores();
  const [exam] = useSetting('selectedExam');
  const [accent] = useSetting('accent');

  useEffect(
    () =>
      startDeferredUpdates(services.logger, () => updateWordOfTheDayWidget(services, exam, accent)),
    [services, exam, accent],
  );
  useEffect(
    () =>
      startDeferredUpdates(
        services.logger,
        () =>
          updateStudyWidget(
            { ...services, catalog: words.getState() },
            exam,
            accent,
            progress.getState(),
          ),
        [progress, words],
      ),
    [services, exam, accent, progress, words],
  );
}
