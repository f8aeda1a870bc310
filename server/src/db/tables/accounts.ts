import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../instantColumn.js';

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  phone: text('phone').notNull().unique(),
  /** The highest version given to a record of this user. */
  syncVersion: bigint('sync_version', { mode: 'number' }).notNull().default(0),
  createdAt: instant('created_at')
    .notNull()
    .default(sql`now()`),
});

/** Lets a device tell a deleted account from one that a restored backup lacks. */
export const deletedUsers = pgTable('deleted_users', { idHash: text('id_hash').primaryKey() });

/** The cascade makes account deletion one statement. */
export const ownerColumns = {
  userId: uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const sessions = pgTable(
  'sessions',
  {
    /** The SHA-256 hash of the bearer token. */
    id: text('id').primaryKey(),
    ...ownerColumns,
    createdAt: instant('created_at')
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index().on(table.userId)],
);

export const devices = pgTable('devices', {
  sessionId: text('session_id')
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  pushToken: uuid('push_token').notNull(),
  platform: text('platform').notNull(),
  updatedAt: instant('updated_at').notNull(),
});

export const referralRedemptions = pgTable(
  'referral_redemptions',
  { ...ownerColumns, code: text('code').notNull() },
  (table) => [primaryKey({ columns: [table.userId] })],
);

export const verificationCodes = pgTable(
  'verification_codes',
  {
    phone: text('phone').notNull(),
    purpose: text('purpose').notNull(),
    codeHash: text('code_hash').notNull(),
    expiresAt: instant('expires_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.phone, table.purpose] })],
);

/** Separate from the codes, so that a new code resets neither the count nor the lock. */
export const codeAttempts = pgTable('code_attempts', {
  phone: text('phone').primaryKey(),
  failureCount: integer('failure_count').notNull(),
  expiresAt: instant('expires_at').notNull(),
});

/** Read and written by rate-limiter-flexible, which expects these columns in this order. */
export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text('key').primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
