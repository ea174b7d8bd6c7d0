import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { and, asc, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { classSheets } from '../db/schema/class-sheets';
import { unshownSheets } from '../db/schema/unshown-sheets';
import type { ParsedClass, ParsedEntry } from '../sport/parsed-event';
import type { ArchivedEvent, EventClass } from '../sport/event';

export interface SheetEntry extends ParsedEntry {
  /** The lasting part of the result's ID. In an event's first edition it is the row. */
  resultNumber?: number;
  /** Set where the operator changed or added the result. */
  corrected?: boolean;
}

export interface ClassSheet<Entry = SheetEntry> extends Omit<ParsedClass, 'entries'> {
  entries: Entry[];
}

// A sheet is deflated JSON, a tenth of its plain size. To change its shape, raise FORMAT.
const FORMAT = 1;

export function packSheet(sheet: ClassSheet | readonly ClassSheet[]): string {
  return deflateRawSync(JSON.stringify([FORMAT, sheet]), { memLevel: 5 }).toString('base64');
}

function unpackSheet<Packed extends ClassSheet | ClassSheet[]>(packed: string): Packed {
  const json = inflateRawSync(Buffer.from(packed, 'base64')).toString();
  const [format, sheet] = JSON.parse(json) as [number, Packed];
  if (format !== FORMAT)
    throw new Error(`A class sheet is in format ${format}: upgrade autocross.`);
  return sheet;
}

/** An event's classes as readers see them, or only one. None once this edition has been replaced. */
export async function readSheets(
  db: Database,
  { id, edition }: Pick<ArchivedEvent, 'id' | 'edition'>,
  only?: EventClass,
): Promise<ClassSheet[]> {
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
  return rows.map(({ sheet }) => unpackSheet<ClassSheet>(sheet));
}

/** An event's classes as its file printed them, without the operator's edits. */
export async function readPrinted(
  db: Database,
  event: Pick<ArchivedEvent, 'id' | 'edition'>,
): Promise<ParsedClass[]> {
  const { printed } = await readEventSheets(db, event);
  return printed.map(sheet => ({
    ...sheet,
    entries: sheet.entries.map(({ resultNumber, ...entry }) => entry),
  }));
}

export type NumberedEntry = SheetEntry & { resultNumber: number };
export type NumberedSheet = ClassSheet<NumberedEntry>;

/** Every result that an event has had, each with its number. */
export interface EventSheets {
  printed: NumberedSheet[];
  /** With the operator's edits. The same array as `printed` where there are none. */
  shown: NumberedSheet[];
  /** Those that the file no longer prints, or never did. */
  withdrawn: NumberedSheet[];
}

export async function readEventSheets(
  db: Database,
  event: Pick<ArchivedEvent, 'id' | 'edition'>,
): Promise<EventSheets> {
  let row = 0;
  const shown = (await readSheets(db, event)).map(sheet => ({
    ...sheet,
    entries: sheet.entries.map(entry => ({ resultNumber: row++, ...entry })),
  }));
  const [unshown] = await db
    .select()
    .from(unshownSheets)
    .where(eq(unshownSheets.eventId, event.id));
  return {
    shown,
    printed: unshown?.printed ? unpackSheet(unshown.printed) : shown,
    withdrawn: unshown ? unpackSheet(unshown.withdrawn) : [],
  };
}

/** `printed` is null where the class sheets hold it as it is. */
export async function writeUnshown(
  tx: Database,
  eventId: number,
  printed: readonly NumberedSheet[] | null,
  withdrawn: readonly NumberedSheet[],
): Promise<void> {
  await tx.delete(unshownSheets).where(eq(unshownSheets.eventId, eventId));
  if (!printed && !withdrawn.length) return;
  await tx
    .insert(unshownSheets)
    .values({ eventId, printed: printed && packSheet(printed), withdrawn: packSheet(withdrawn) });
}
