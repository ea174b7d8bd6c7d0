import { totalMs } from '@autocross/rules/run';
import { and, between, eq, lte, or } from 'drizzle-orm';
import createHttpError from 'http-errors';
import { events } from '../../db/schema/events';
import { giveWay } from '../../give-way';
import { isWithin } from '../../sport/club';
import { daysAfter } from '../../sport/days-after';
import type { ParsedClass } from '../../sport/parsed-event';
import { readPrinted } from '../../store/class-sheets';
import { type EventRecord, eventRecord, readEventRecord } from '../../store/event-record';
import type { ResultStore } from '../../store/result-store';
import { originalsOf } from '../originals';
import type { Arrival, Draft } from './draft';
import { entriesOf } from './overlap';
import { isNamesake, otherClub, otherTitle, sameDay, sameName, type Title } from './titles';

/** No event lasts longer. */
const LONGEST_DAYS = 14;

export interface Candidates {
  /** Those that could be the file's event. */
  drafts: Draft[];
  /** The same, of clubs that the operator may not touch. */
  foreign: Draft[];
  /** A deleted event that is this one, and whose ID it gets back. */
  deleted?: EventRecord;
}

function totalsOf(classes: readonly ParsedClass[]): number[] {
  return entriesOf(classes).map(({ timeMs, runs }) => timeMs ?? totalMs(runs) ?? 0);
}

function isNear(a: Title, b: Title): boolean {
  return sameDay(a, b) || a.fingerprint === b.fingerprint || a.sourceFile === b.sourceFile;
}

/** A quick look in memory, which spares reading the sheets of every event on a busy Sunday. */
function couldBe({ title, parsed }: Arrival, event: Title, totals: Iterable<number>): boolean {
  const thatDay = sameDay(title, event);
  if (title.fingerprint === event.fingerprint || (thatDay && sameName(title, event))) return true;
  if (title.status !== 'final' || event.status !== 'final') return thatDay;
  const otherwisePrinted = parsed.partial || title.sourceFormat !== event.sourceFormat;
  const mayBeItsTitle = otherwisePrinted || !otherTitle(title, event);
  if (thatDay && mayBeItsTitle && !otherClub(title, event)) return true;
  const [ours, theirs] = [totalsOf(parsed.classes), new Set(totals)];
  return ours.filter(ms => theirs.has(ms)).length >= Math.min(ours.length, theirs.size) / 4;
}

/** The stored events, as the files planned so far would leave them. */
export class Calendar {
  private readonly drafts: Draft[] = [];
  private readonly byId = new Map<number, Draft>();

  constructor(
    private readonly store: ResultStore,
    /** The only club whose events the files may change. */
    readonly club: string | null,
  ) {}

  async candidatesFor(arrival: Arrival): Promise<Candidates> {
    const { title } = arrival;
    const drafts = this.drafts.filter(
      ({ record, classes }) => isNear(title, record) && couldBe(arrival, record, totalsOf(classes)),
    );
    let deleted;
    for (const { deleted: gone, ...record } of await this.storedNear(title)) {
      if (this.byId.has(record.id)) continue;
      if (gone) {
        const copy = title.fingerprint === record.fingerprint && sameName(title, record);
        if ((copy || isNamesake(title, record)) && isWithin(this.club, record)) deleted ??= record;
      } else if (couldBe(arrival, record, this.store.events.get(record.id)!.lineup.timeMs)) {
        drafts.push(await this.load(record));
      }
    }
    const isOwn = ({ record }: Draft): boolean => isWithin(this.club, record);
    return { drafts: drafts.filter(isOwn), foreign: drafts.filter(one => !isOwn(one)), deleted };
  }

  /** Throws a 404 if there is none, and a 403 if it is another club's. */
  async event(id: number): Promise<Draft> {
    const record = await readEventRecord(this.store.db, id);
    if (!isWithin(this.club, record)) {
      throw createHttpError(403, `Event ${id} is not one of ${this.club}'s.`);
    }
    return this.byId.get(id) ?? this.load(record);
  }

  /** An event with nothing in it yet. */
  async start({ title }: Arrival, deleted?: EventRecord): Promise<Draft> {
    const { id = 0, edition = 0 } = deleted ?? {};
    const kept = deleted ? await originalsOf(this.store.db, id) : [];
    const sources = kept.map(original => ({ ...original, classCodes: [] }));
    return this.keep({ record: { ...title, id, edition, given: {} }, classes: [], kept, sources });
  }

  private async load(record: EventRecord): Promise<Draft> {
    // Waiting requests go between the steps, since each is long for a championship.
    await giveWay();
    const stored = { record, classes: await readPrinted(this.store.db, record) };
    const kept = await originalsOf(this.store.db, record.id);
    await giveWay();
    return this.keep({ ...stored, stored, kept, sources: kept.map(file => ({ ...file })) });
  }

  private keep(draft: Draft): Draft {
    this.drafts.push(draft);
    if (draft.record.id) this.byId.set(draft.record.id, draft);
    return draft;
  }

  private async storedNear(title: Title): Promise<(EventRecord & { deleted: boolean })[]> {
    if (this.store.lastEventId === 0) return [];
    const latestEnd = daysAfter(title.endDate, LONGEST_DAYS);
    return this.store.db
      .select({ ...eventRecord, deleted: events.deleted })
      .from(events)
      .where(
        or(
          and(between(events.endDate, title.date, latestEnd), lte(events.date, title.endDate)),
          title.sourceDate ? eq(events.sourceDate, title.sourceDate) : undefined,
          eq(events.fingerprint, title.fingerprint),
          eq(events.sourceFile, title.sourceFile),
        ),
      )
      .orderBy(events.id);
  }
}
