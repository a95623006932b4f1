import { INSTALLATION_OWNER_ID } from '@/stores/installation-store';

import type { TestDevice } from './test-device';

interface StoredRow {
  ownerId: string;
  collection: string;
  id: string;
}

/** Returns the database rows of the guest and of every account, without launching the app. */
export async function listLearnerRows({ sqlite }: TestDevice): Promise<StoredRow[]> {
  const connection = await sqlite.openDatabase();
  return connection.getAllAsync(
    'SELECT owner_id AS ownerId, collection, id FROM records WHERE owner_id != ? ORDER BY 1, 2, 3',
    [INSTALLATION_OWNER_ID],
  );
}
