import type { ApiClient } from '@/services/api/api-client';
import { RequestError } from '@/services/api/request-error';
import type { Services } from '@/services/services';
import type { DeviceDatabase } from '@/services/storage/device-database';
import type { LearnerStores } from '@/stores/learner-stores';

/** What the operations of a signed-in account work with. */
export interface AccountContext {
  services: Services;
  database: DeviceDatabase;
  learner: LearnerStores;
  /** Sends requests as the account. */
  client: ApiClient;
  /** Aborts when the session ends on this device. */
  signal: AbortSignal;
}

/** Call it after an `await` and before a write, so that nothing is stored for an ended session. */
export function throwIfSessionEnded({ signal }: AccountContext): void {
  if (signal.aborted) throw new RequestError('aborted', 'The session has ended');
}
