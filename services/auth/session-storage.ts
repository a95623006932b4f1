import { sessionSchema, type Session } from '@/shared/api/auth-protocol';
import { parseJsonOrUndefined } from '@/shared/text/parse-json';

const SESSION_KEY = 'session.v1';

/** The subset of expo-secure-store that the app uses. */
export interface SecureStorage {
  getItemAsync: (key: string) => Promise<string | null>;
  setItemAsync: (key: string, value: string) => Promise<void>;
  deleteItemAsync: (key: string) => Promise<void>;
}

/** An unreadable session counts as none. The learner signs in again and loses nothing. */
export async function readSession(storage: SecureStorage): Promise<Session | undefined> {
  const text = await storage.getItemAsync(SESSION_KEY).catch(() => null);
  return sessionSchema.safeParse(parseJsonOrUndefined(text ?? '')).data;
}

export function writeSession(storage: SecureStorage, session: Session): Promise<void> {
  return storage.setItemAsync(SESSION_KEY, JSON.stringify(session));
}

export function removeSession(storage: SecureStorage): Promise<void> {
  return storage.deleteItemAsync(SESSION_KEY);
}
