import { useEffect, useState } from 'react';

import { useRuntime } from './use-runtime';

/** Runs `loadData`, which must be memoized, and returns true once it has settled. A toast reports a failure. */
export function useStoredData(loadData: () => Promise<void>): boolean {
  const { services, overlay } = useRuntime();
  const [settledLoader, setSettledLoader] = useState<typeof loadData>();

  useEffect(() => {
    let isCurrent = true;
    loadData()
      .catch((error: unknown) => {
        services.logger.logError('Stored records could not be read', error);
        overlay.showToast("Some data saved on this phone couldn't be read.");
      })
      .finally(() => {
        if (isCurrent) setSettledLoader(() => loadData);
      });
    return () => {
      isCurrent = false;
    };
  }, [loadData, services, overlay]);

  return settledLoader === loadData;
}
