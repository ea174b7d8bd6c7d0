import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { and, asc, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { classSheets } from '../db/schema/class-sheets';
import type { ParsedClass } from '../sport/parsed-event';
import type { ArchivedEvent, EventClass } from '../sport/event';

// A sheet is deflated JSON, a tenth of its plain size. To change its shape, raise FORMAT.
const FORMAT = 1;

export function packSheet(printed: ParsedClass): string {
  return deflateRawSync(JSON.stringify([FORMAT, printed]), { memLevel: 5 }).toString('base64');
}

function unpackSheet(sheet: string): ParsedClass {
  const json = inflateRawSync(Buffer.from(sheet, 'base64')).toString();
  const [format, printed] = JSON.parse(json) as [number, ParsedClass];
  if (format !== FORMAT)
    throw new Error(`A class sheet is in format ${format}: upgrade autocross.`);
  return printed;
}

/** An event's classes as printed, or only one. None once this edition has been replaced. */
export async function readSheets(
  db: Database,
  { id, edition }: Pick<ArchivedEvent, 'id' | 'edition'>,
  only?: EventClass,
): Promise<ParsedClass[]> {
  const rows = await db
    .select({ sheet: classSheets.sheet })
    .from(classSheets)
    .where(
      and(
        eq(classSheets.eventId, id),
        eq(classSheets.edition, edition),
        only && eq(classSheets.firstRow, only.start),
      ),
    )
    .orderBy(asc(classSheets.firstRow));
  return rows.map(({ sheet }) => unpackSheet(sheet));
}

/** An event's classes as its file printed them, without the operator's edits. */
export function readPrinted(
  db: Database,
  event: Pick<ArchivedEvent, 'id' | 'edition'>,
): Promise<ParsedClass[]> {
  return readSheets(db, event);
}
