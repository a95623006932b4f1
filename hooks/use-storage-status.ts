import { union } from 'es-toolkit/array/union';
import { useStore } from 'zustand';

import { useRuntime } from './use-runtime';

interface StorageStatusState {
  hasWriteFailure: boolean;
  /** True if a value is unreadable and the learner has not yet dismissed the message about it. */
  hasReadFailure: boolean;
  dismissReadFailure: () => void;
}

export function useStorageStatus(): StorageStatusState {
  const { database, installation, unreadableShardKeys: unreadableKeys } = useRuntime();
  const hasWriteFailure = useStore(database.status, (state) => state.hasWriteFailure);
  const reportedKeys = useStore(installation, (state) => state.reportedUnreadableKeys);

  return {
    hasWriteFailure,
    hasReadFailure: unreadableKeys.some((key) => !reportedKeys.includes(key)),
    dismissReadFailure: () =>
      installation.updateValue({
        reportedUnreadableKeys: union(reportedKeys, unreadableKeys),
      }),
  };
}
