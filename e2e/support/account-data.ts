import type { Account } from '@/stores/account/account';
import { loadAppRuntime, type AppRuntime } from '@/stores/app-runtime';

import { accessStoredData, createSignedInDevice, type TestDevice } from './test-device';

const MARK_FIELDS = ['bookmarked', 'favorite', 'mastered'] as const;

export function requireAccount({ session }: AppRuntime): Account {
  const { account } = session.getState();
  if (!account) throw new Error('The device is not signed in');
  return account;
}

/** Launches the app on a signed-in `device`, without a screen. */
export async function loadAccount(device: TestDevice): Promise<Account> {
  return requireAccount(await loadAppRuntime(device));
}

/** Asks each of `prompts` without a screen, and syncs. */
export async function seedHistory(device: TestDevice, prompts: string[]): Promise<void> {
  const { conversation, sync, database } = await loadAccount(device);
  for (const prompt of prompts) await conversation.askQuestion(prompt);
  await sync.runSync();
  await database.flushWrites();
}

/** Signs in to the account of `device` on a new device, which then holds the server's data. */
export function createSecondDevice({ server }: TestDevice): Promise<TestDevice> {
  return createSignedInDevice({ server });
}

/** Returns the marks that are set, as sorted `wordId.field` strings. */
export function listStoredMarks(device: TestDevice): Promise<string[]> {
  return accessStoredData(device, ({ progress }) =>
    progress
      .getState()
      .listProgress()
      .flatMap((record) =>
        MARK_FIELDS.filter((field) => record[field]).map((field) => `${record.wordId}.${field}`),
      )
      .sort(),
  );
}

export function listStoredPrompts(device: TestDevice): Promise<string[]> {
  return accessStoredData(device, ({ history }) =>
    history
      .getState()
      .listQueries()
      .map((query) => query.prompt),
  );
}

/** Returns the bytes of the database file, free pages included, and every AsyncStorage entry, as one text. */
export async function dumpStorage({ sqlite, storage }: TestDevice): Promise<string> {
  const databaseText = Buffer.from(await sqlite.exportFile()).toString();
  return [databaseText, ...storage.values.entries()].join('\n');
}
