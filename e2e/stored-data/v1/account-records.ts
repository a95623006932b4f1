import fixture from './signed-in-device.json';

export const USER_ID = '11111111-1111-4111-8111-111111111111';
export const SESSION = fixture.keychain['session.v1'];

function listRecords(shard: { data: { record: unknown }[] }): unknown[] {
  return shard.data.map((entry) => entry.record);
}

/** The records of each collection, which the device fixture and the database fixture both hold. */
export const ACCOUNT_RECORDS = {
  progress: listRecords(fixture.storage[`${USER_ID}/progress/0`]),
  quizSessions: listRecords(fixture.storage[`${USER_ID}/quizSessions/0`]),
  studyDays: listRecords(fixture.storage[`${USER_ID}/studyDays/0`]),
  aiQueries: listRecords(fixture.storage[`${USER_ID}/aiQueries/0`]),
  resets: listRecords(fixture.storage[`${USER_ID}/resets/0`]),
  settings: listRecords(fixture.storage[`${USER_ID}/settings/0`]),
  historyClearedAt: listRecords(fixture.storage[`${USER_ID}/historyClearedAt/0`]),
};
