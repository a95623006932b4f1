import { upsertRefund } from './entitlement-queries';
import type { ServerDependencies } from '../dependencies';

/** Stores Play's recent refunds, if Play is configured. Safe to run on several instances. */
export async function pollPlayRefunds({
  database,
  fetchPlayRefunds,
}: ServerDependencies): Promise<void> {
  if (!fetchPlayRefunds) return;
  for (const refund of await fetchPlayRefunds()) {
    await upsertRefund(database, 'android', refund);
  }
}
