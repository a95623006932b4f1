import type { ApiClient } from '@/services/api/api-client';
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
}
