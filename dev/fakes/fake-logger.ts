import type { Logger } from '@/services/logging/logger';

export interface FakeLogger extends Logger {
  entries: { message: string; cause: unknown }[];
}

export function createFakeLogger(): FakeLogger {
  const entries: FakeLogger['entries'] = [];
  return { entries, logError: (message, cause) => void entries.push({ message, cause }) };
}
