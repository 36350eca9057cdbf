import { LANGUAGES, ROLES, type Polygon, type ZoneGeometry } from '@constancia/domain';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { CURRENT_TRANSACTION_ID, isoTimestamp, transactionId } from '../column-types';

export const roleEnum = pgEnum('user_role', ROLES);

export const zones = pgTable('zones', {
  id: text().primaryKey(),
  name: text().notNull(),
  polygon: jsonb().$type<Polygon>().notNull(),
  geometry: jsonb().$type<ZoneGeometry>(),
  contractorId: text().notNull(),
  revisedAt: isoTimestamp(),
  changeXid: transactionId()
    .notNull()
    .default(CURRENT_TRANSACTION_ID)
    .$onUpdate(() => CURRENT_TRANSACTION_ID),
});

export const users = pgTable('users', {
  id: text().primaryKey(),
  name: text().notNull(),
  role: roleEnum().notNull(),
  zoneIds: text().array().notNull().default([]),
  language: text({ enum: LANGUAGES }),
  dailyGoal: integer().notNull().default(0),
  biometricEnabled: boolean().notNull().default(false),
  active: boolean().notNull().default(true),
  contractorId: text(),
  readOnly: boolean().notNull().default(false),
  revisedAt: isoTimestamp(),
});

export const customers = pgTable(
  'customers',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    /** The position of the accepted delivery `verifiedVisitId`. It takes precedence over `lat` and `lng`. */
    verifiedLat: doublePrecision(),
    verifiedLng: doublePrecision(),
    verifiedVisitId: text(),
    accountNumber: text(),
    accessNote: text(),
    revisedAt: isoTimestamp(),
    zoneId: text()
      .notNull()
      .references(() => zones.id),
  },
  (table) => [index('customers_account_index').on(table.accountNumber)],
);
