import { sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  boolean,
  date,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import type { SignInProvider } from '@/shared/api/auth-protocol';
import type { Resets } from '@/shared/progress/resets';
import type { Settings } from '@/shared/settings/settings';
import type { ProductId, StorePlatform } from '@/shared/upgrades/entitlement';

const WITH_TIME_ZONE = { withTimezone: true };

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    provider: text().$type<SignInProvider>().notNull(),
    subject: text().notNull(),
    email: text(),
    /** Apple's refresh token, kept so that deleting the account can revoke it. */
    encryptedAppleToken: text(),
    settings: json().$type<Settings>(),
    resets: json().$type<Resets>().notNull().default({}),
    historyClearedAt: timestamp(WITH_TIME_ZONE),
    /** The sum of the user's `synced_records.byte_count`. The triggers of migration 0002 maintain it. */
    storedByteCount: bigint({ mode: 'number' }).notNull().default(0),
    createdAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
  },
  (table) => [unique().on(table.provider, table.subject)],
);
export type User = typeof users.$inferSelect;

const ownerColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

/** One row for each signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownerColumns,
    refreshTokenHash: text().notNull().unique('sessions_refresh_token_hash_unique'),
    lastUsedAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The nonces of accepted ID tokens, so that each token signs in once. */
export const usedNonces = pgTable('used_nonces', {
  nonceHash: text().primaryKey(),
  expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
});

/** Every record that a pull returns. The schemas in shared/ define `record`. */
export const syncedRecords = pgTable(
  'synced_records',
  {
    ...ownerColumns,
    collection: text().notNull(),
    recordId: text().notNull(),
    record: json().notNull(),
    byteCount: integer()
      .notNull()
      .generatedAlwaysAs(sql`octet_length(record::text)`),
    /** Assigned at each write under the user's row lock, so it follows that user's commit order. */
    revision: bigserial({ mode: 'number' }),
    /** When the record became a tombstone. */
    deletedAt: timestamp(WITH_TIME_ZONE),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.collection, table.recordId] }),
    // Every revision is positive, so the predicate excludes no row. It excludes queries: PostgreSQL
    // uses a partial index only if the query implies its predicate, as a pull's `revision > cursor` does.
    // For a user newer than the statistics, the planner expects one row from any index on user_id, and
    // would scan this one for each lookup by ID: 143 ms for 200 lookups, against 0.9 ms by primary key.
    index()
      .on(table.userId, table.revision)
      .where(sql`${table.revision} > 0`),
    index()
      .on(table.deletedAt)
      .where(sql`${table.deletedAt} is not null`),
  ],
);

/** One row for each AI call that counts towards a daily limit. */
export const aiCalls = pgTable(
  'ai_calls',
  {
    ...ownerColumns,
    /** The collection and ID of the record that the call creates. */
    callId: text().notNull(),
    /** The UTC day. */
    date: date().notNull(),
    /** `null` once the call has succeeded. A reservation expires if its server instance dies. */
    reservedUntil: timestamp(WITH_TIME_ZONE),
  },
  (table) => [primaryKey({ columns: [table.userId, table.callId] })],
);

/** A user's model use on one UTC day that `ai_calls` does not count. */
export const dailyCosts = pgTable(
  'daily_costs',
  {
    ...ownerColumns,
    date: date().notNull(),
    failedCallCount: integer().notNull().default(0),
    speechCharacterCount: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);

const purchaseKeyColumns = {
  platform: text().$type<StorePlatform>().notNull(),
  purchaseId: text().notNull(),
};

/** One row for each purchase whose receipt a store has verified. */
export const purchases = pgTable(
  'purchases',
  {
    ...purchaseKeyColumns,
    /** The purchase's owner, or `null` once that account is deleted. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    productId: text().$type<ProductId>().notNull(),
    purchasedAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.platform, table.purchaseId] }),
    index().on(table.userId),
  ],
);

/** A purchase's latest refund event. It has no foreign key, because it can precede the receipt. */
export const refunds = pgTable(
  'refunds',
  {
    ...purchaseKeyColumns,
    occurredAt: timestamp(WITH_TIME_ZONE).notNull(),
    isReversed: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.platform, table.purchaseId] })],
);

export const feedback = pgTable(
  'feedback',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** `null` for a guest. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    message: text().notNull(),
    appVersion: text().notNull(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);
