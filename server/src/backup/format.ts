import { z } from 'zod';

// A backup is gzipped lines of JSON: a header, batches of rows with parents first, and a trailer.

export const BACKUP_FORMAT = 'autocross-backup';
export const BACKUP_VERSION = 1;

/** For every stream that carries one. Lines are long, and splitting rescans a line at each chunk. */
export const CHUNK_BYTES = 2 ** 20;

export const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number(),
  /** The newest migration, which says what shape the rows have. */
  migration: z.number(),
  createdAt: z.string(),
});

export const tableRowsSchema = z.object({ table: z.string(), rows: z.array(z.unknown()) });

export const trailerSchema = z.object({
  rowCount: z.number(),
  /** The last value given out, so that a deleted user's ID is not given out again. */
  sequences: z.record(z.string(), z.string()),
});

export type Header = z.infer<typeof headerSchema>;
export type TableRows = z.infer<typeof tableRowsSchema>;
export type Trailer = z.infer<typeof trailerSchema>;
