import { readFileSync } from 'node:fs';

import fixture from '@/e2e/stored-data/v2/device.json';

import type { TestDevice } from './test-device';
import { createV1Device } from './v1-device';

const DEVICE_SQL = readFileSync('e2e/stored-data/v2/device.sql', 'utf8');

export const V2_SESSION = fixture.keychain['session.v1'];

export const V2_SYNCED_COLLECTIONS = [
  'aiQueries',
  'customWords',
  'listMembers',
  'lists',
  'practiceSessions',
  'progress',
  'questionResults',
  'quizSessions',
  'reviews',
  'studyDays',
] as const;
export const V2_SYNCED_SINGLETONS = ['historyClearedAt', 'resets', 'settings'] as const;

/** Creates an offline device as release 2.0.0 left it. Its key-value stores have the layout of 1.0.0. */
export async function createV2Device(): Promise<TestDevice> {
  const device = createV1Device(fixture);
  const connection = await device.sqlite.openDatabase();
  await connection.execAsync(DEVICE_SQL);
  return device;
}

/** Reads the fixture's records of `collection` without any of the app's code. */
export async function readV2Records(
  collection: string,
  { includeUnsent = true } = {},
): Promise<object[]> {
  const connection = await (await createV2Device()).sqlite.openDatabase();
  const rows = await connection.getAllAsync<{ json: string; is_unsent: number }>(
    'SELECT json, is_unsent FROM records WHERE collection = ?',
    [collection],
  );
  if (rows.length === 0) throw new Error(`v2/device.sql has no row in collection ${collection}`);
  return rows
    .filter((row) => includeUnsent || !row.is_unsent)
    .map((row) => JSON.parse(row.json) as object);
}

/** Asserts that both arrays have the same records, in any order. */
export function expectSameRecords(actual: readonly unknown[], expected: unknown[]): void {
  expect(actual).toHaveLength(expected.length);
  expect(actual).toEqual(expect.arrayContaining(expected));
}
