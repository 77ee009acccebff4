// After a change, run `npm run generate-migration -w backend`.
import {type PublishedState, SPORTS} from '@wristpoint/domain';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
});

export const signInCodes = pgTable('sign_in_codes', {
  email: text('email').primaryKey(),
  codeHash: text('code_hash').notNull(),
  attemptCount: integer('attempt_count').notNull(),
  expiresAt: timestamp('expires_at', {withTimezone: true}).notNull(),
});

export const authSessions = pgTable(
  'auth_sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, {onDelete: 'cascade'}),
    expiresAt: timestamp('expires_at', {withTimezone: true}).notNull(),
  },
  table => [index().on(table.accountId), index().on(table.expiresAt)],
);

export const purchases = pgTable(
  'purchases',
  {
    // Not hashed, because a later verification sends it to Google Play.
    purchaseToken: text('purchase_token').primaryKey(),
    accountId: uuid('account_id').references(() => accounts.id, {
      onDelete: 'cascade',
    }),
    verifiedAt: timestamp('verified_at', {withTimezone: true}).notNull(),
  },
  table => [index().on(table.accountId)],
);

/** A trigger sends a notification for each update and delete: see `listenForSessionChanges`. */
export const spectatorSessions = pgTable(
  'spectator_sessions',
  {
    code: text('code').primaryKey(),
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, {onDelete: 'cascade'}),
    matchId: uuid('match_id').notNull(),
    sport: text('sport', {enum: SPORTS}).notNull(),
    sideAName: text('side_a_name').notNull(),
    sideBName: text('side_b_name').notNull(),
    startedAt: timestamp('started_at', {withTimezone: true}),
    expiresAt: timestamp('expires_at', {withTimezone: true}).notNull(),
    state: jsonb('state').$type<PublishedState>(),
    /** `getRevisionRank(state)`, or -1 before the first state. */
    revisionRank: integer('revision_rank').notNull().default(-1),
    stateUpdatedAt: timestamp('state_updated_at', {
      withTimezone: true,
    }).notNull(),
    version: integer('version').notNull(),
  },
  table => [
    unique().on(table.accountId, table.matchId),
    index().on(table.expiresAt),
  ],
);

/** rate-limiter-flexible defines these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', {length: 255}).primaryKey(),
  points: integer('points').notNull().default(0),
  expiresAtMs: bigint('expire', {mode: 'number'}),
});
