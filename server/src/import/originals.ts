import { promisify } from 'node:util';
import { brotliCompress, brotliDecompress, constants } from 'node:zlib';
import { and, eq, getTableColumns, not, type SQL } from 'drizzle-orm';
import createHttpError from 'http-errors';
import { z } from 'zod';
import type { Database } from '../db/database';
import { events } from '../db/schema/events';
import { originals } from '../db/schema/originals';
import { givenDetails } from '../sport/given-details';

const { packed, ...described } = getTableColumns(originals);

/** A kept file, without its bytes. */
export type Original = Omit<typeof originals.$inferSelect, 'packed'>;

/** A result file shrinks to a tenth at this quality, at about 100 MB a second. */
const QUICKLY = { params: { [constants.BROTLI_PARAM_QUALITY]: 3 } };

export async function packOriginal(bytes: Buffer): Promise<string> {
  return (await promisify(brotliCompress)(bytes, QUICKLY)).toString('base64');
}

/** Oldest first. Those of a deleted event are kept for its return, and are left out here. */
export function listOriginals(db: Database, where?: SQL): Promise<Original[]> {
  return db
    .select(described)
    .from(originals)
    .innerJoin(events, eq(events.id, originals.eventId))
    .where(and(not(events.deleted), where))
    .orderBy(originals.id);
}

export function originalsOf(db: Database, eventId: number): Promise<Original[]> {
  return db
    .select(described)
    .from(originals)
    .where(eq(originals.eventId, eventId))
    .orderBy(originals.id);
}

export async function readOriginal(db: Database, id: number): Promise<Buffer> {
  const [row] = await db.select({ packed }).from(originals).where(eq(originals.id, id));
  if (!row) throw createHttpError(404, 'There is no such file.');
  return promisify(brotliDecompress)(Buffer.from(row.packed, 'base64'));
}

/** Whether its event has results from it now. */
export function stands({ classCodes }: Pick<Original, 'classCodes'>): boolean {
  return classCodes.length > 0;
}

export const originalSchema = z
  .object({
    id: z.string(),
    eventId: z.string(),
    fileName: z.string(),
    size: z.int(),
    importedAt: z.string(),
    stands: z.boolean().describe('Its event has results from it now.'),
    given: givenDetails,
    answers: z.record(z.string(), z.string()),
  })
  .meta({ id: 'Original' });

export type DescribedOriginal = z.infer<typeof originalSchema>;

export async function describeOriginals(
  db: Database,
  eventId?: number,
): Promise<DescribedOriginal[]> {
  const where = eventId === undefined ? undefined : eq(originals.eventId, eventId);
  return (await listOriginals(db, where)).map(original => ({
    ...original,
    id: String(original.id),
    eventId: String(original.eventId),
    importedAt: original.importedAt.toISOString(),
    stands: stands(original),
  }));
}
