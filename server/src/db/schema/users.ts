import type { PressureUnit, TempUnit } from '@autocross/rules/units';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** Whatever belongs to a user references `id` with `onDelete: 'cascade'`. */
export const users = pgTable('users', {
  id: integer().primaryKey().generatedByDefaultAsIdentity(),
  /** Lower case. */
  email: text().notNull().unique(),
  passwordHash: text(),
  /** When a magic link first showed that the address is theirs. */
  emailProvenAt: instant(),
  /** As claimed. Read it through `archive.driver`, which follows merges. */
  driverId: integer(),
  pressureUnit: text().$type<PressureUnit>().notNull().default('psi'),
  tempUnit: text().$type<TempUnit>().notNull().default('F'),
  createdAt: instant().notNull(),
});
