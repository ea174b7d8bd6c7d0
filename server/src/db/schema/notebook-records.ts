import type { NotebookRecord } from '@autocross/rules/notebook';
import { isNotNull } from 'drizzle-orm';
import { bigint, index, integer, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { notebooks } from './notebooks';

/** Events and runs, each replaced whole. The user is part of the key, so an ID reaches no one else. */
export const notebookRecords = pgTable(
  'notebook_records',
  {
    userId: integer()
      .notNull()
      .references(() => notebooks.userId, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    /** A run's event, and null for an event. */
    parentId: uuid(),
    record: jsonb().$type<NotebookRecord>().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
    /** When the server took the deletion, which starts its 30 days. */
    deletedAt: instant(),
    /** Digests of recent versions that came stamped in the future, to know them if they come again. */
    clampedVersions: jsonb().$type<string[]>().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.revision),
    index().on(table.userId, table.parentId),
    index().on(table.deletedAt).where(isNotNull(table.deletedAt)),
  ],
);
