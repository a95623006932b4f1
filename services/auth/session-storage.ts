import { z } from 'zod';

import { sessionSchema, type Session } from '@/shared/api/auth-protocol';
import { parseJsonOrUndefined } from '@/shared/text/parse-json';

const SESSION_KEY = 'session.v1';
const PENDING_REVOCATIONS_KEY = 'pendingRevocations.v1';

/** The subset of expo-secure-store that the app uses. */
export interface SecureStorage {
  getItemAsync: (key: string) => Promise<string | null>;
  setItemAsync: (key: string, value: string) => Promise<void>;
  deleteItemAsync: (key: string) => Promise<void>;
}

/** Rejects if the keychain cannot be read. An invalid value counts as none. */
async function readValue<Value>(
  storage: SecureStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const text = await storage.getItemAsync(key);
  return schema.safeParse(parseJsonOrUndefined(text ?? '')).data;
}

export function readSession(storage: SecureStorage): Promise<Session | undefined> {
  return readValue(storage, SESSION_KEY, sessionSchema);
}

export function writeSession(storage: SecureStorage, session: Session): Promise<void> {
  return storage.setItemAsync(SESSION_KEY, JSON.stringify(session));
}

export function removeSession(storage: SecureStorage): Promise<void> {
  return storage.deleteItemAsync(SESSION_KEY);
}

/** Returns the refresh tokens of the sessions that have ended here and are still valid on the server. */
export async function readPendingRevocations(storage: SecureStorage): Promise<string[]> {
  return (await readValue(storage, PENDING_REVOCATIONS_KEY, z.array(z.string()))) ?? [];
}

export function writePendingRevocations(
  storage: SecureStorage,
  refreshTokens: string[],
): Promise<void> {
  return storage.setItemAsync(PENDING_REVOCATIONS_KEY, JSON.stringify(refreshTokens));
}
