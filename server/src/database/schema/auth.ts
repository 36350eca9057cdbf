import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../column-types';
import { roleEnum, users } from './organization';

/** A sign-in that is on the identity provider's pages. */
export const signInAttempts = pgTable(
  'sign_in_attempts',
  {
    stateHash: text().primaryKey(),
    nonce: text().notNull(),
    codeVerifier: text().notNull(),
    redirectUri: text().notNull(),
    appState: text().notNull(),
    appCodeChallenge: text().notNull(),
    deviceId: text(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index('sign_in_attempts_created_index').on(table.createdAt)],
);

/** A confirmed identity that the app has yet to exchange for a session. */
export const signInCodes = pgTable('sign_in_codes', {
  codeHash: text().primaryKey(),
  appCodeChallenge: text().notNull(),
  userId: text().notNull(),
  name: text().notNull(),
  role: roleEnum().notNull(),
  deviceId: text(),
  createdAt: isoTimestamp().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    deviceId: text(),
    createdAt: isoTimestamp().notNull(),
    expiresAt: isoTimestamp().notNull(),
    revokedAt: isoTimestamp(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const apiKeys = pgTable('api_keys', {
  keyHash: text().primaryKey(),
  name: text().notNull(),
  readOnly: boolean().notNull().default(false),
  createdAt: isoTimestamp().notNull(),
  revokedAt: isoTimestamp(),
});

/** Lets a phone send one courier's stored work after their session has ended. */
export const uploadTokens = pgTable(
  'upload_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    deviceId: text(),
    createdAt: isoTimestamp().notNull(),
    expiresAt: isoTimestamp().notNull(),
    revokedAt: isoTimestamp(),
    /** The end of the session and of any offline unlock time. A later visit waits for review. */
    captureDeadline: isoTimestamp().notNull(),
  },
  (table) => [index('upload_tokens_user_index').on(table.userId)],
);
