import { boolean, integer, jsonb, pgTable } from 'drizzle-orm/pg-core';
import type { Decision } from '../../sport/decision';
import { instant } from '../columns';

/** What the operator has decided about who is who. Undoing a ruling deletes it. */
export const driverRulings = pgTable('driver_rulings', {
  id: integer().primaryKey().generatedByDefaultAsIdentity(),
  /** The version of `decision`'s shape. */
  format: integer().notNull().default(1),
  driverIds: jsonb().$type<number[]>().notNull(),
  decision: jsonb().$type<Decision>().notNull(),
  /** A club's operator cannot undo or overrule such a ruling. */
  byOwner: boolean().notNull().default(true),
  createdAt: instant().notNull(),
});
