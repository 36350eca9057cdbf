import { LANGUAGES, ROLES, type Polygon } from '@constancia/domain';
import {
  boolean,
  doublePrecision,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { CURRENT_TRANSACTION_ID, transactionId } from '../column-types';

export const roleEnum = pgEnum('user_role', ROLES);

export const zones = pgTable('zones', {
  id: text().primaryKey(),
  name: text().notNull(),
  polygon: jsonb().$type<Polygon>().notNull(),
  contractorId: text().notNull(),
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
});

export const customers = pgTable('customers', {
  id: text().primaryKey(),
  name: text().notNull(),
  address: text().notNull(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  zoneId: text()
    .notNull()
    .references(() => zones.id),
});
