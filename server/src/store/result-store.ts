import { sql } from 'drizzle-orm';
import { pagesOf, type Paging } from '../db/bulk';
import type { Database } from '../db/database';
import { drivers } from '../db/schema/drivers';
import { events } from '../db/schema/events';
import { labels } from '../db/schema/labels';
import { signatures } from '../db/schema/signatures';
import type { DriverRecord, Signature } from '../sport/driver';
import { Dictionary } from './dictionary';
import { unpackIds, unpackLineup } from './lineup';
import { byDate, type LoadedEvent, loadEvent } from './loaded-event';
import { readRevision } from './revisions';

const EVENT_PAGES = { size: 400, packed: ['lineup', 'driverIds'] } as const;
const ROWS_PER_PAGE = 4000;

export const NO_SIGNATURE: Signature = { id: 0, name: '', town: '', region: '', memberNumber: '' };

/**
 * This process's copy of what the database holds, published or not. It changes only by reading
 * the database, under the writer's lock, so a failed write never leaves it ahead.
 */
export class ResultStore {
  revision = 0;
  lastEventId = 0;
  readonly events = new Map<number, LoadedEvent>();
  readonly drivers: (DriverRecord | undefined)[] = [undefined];
  readonly labels = new Dictionary('', text => text);
  private readonly signatures = new Dictionary(
    NO_SIGNATURE,
    ({ name, town, region, memberNumber }) => [name, town, region, memberNumber].join('\0'),
  );

  private ordered: readonly LoadedEvent[] = [];
  private readonly arrived = new Set<LoadedEvent>();

  constructor(readonly db: Database) {}

  /** Starts from the last order, since sorting what is nearly sorted is quick. */
  inDateOrder(): readonly LoadedEvent[] {
    const held = [...this.ordered, ...this.arrived].filter(
      event => this.events.get(event.id) === event,
    );
    this.arrived.clear();
    this.ordered = held.sort(byDate);
    return this.ordered;
  }

  async catchUp(): Promise<void> {
    const { written } = await readRevision(this.db);
    if (written === this.revision) return;
    await this.readAppended(labels, this.labels.values, label => label.text);
    await this.readChanged(drivers, { size: ROWS_PER_PAGE }, row => (this.drivers[row.id] = row));
    await this.readChanged(events, EVENT_PAGES, event => this.keep(event));
    this.revision = written;
  }

  /** Only writers need these, so a server can answer before it has read them. */
  async catchUpSignatures(): Promise<Dictionary<Signature>> {
    await this.readAppended(signatures, this.signatures.values, signature => signature);
    return this.signatures;
  }

  private keep(row: typeof events.$inferSelect): void {
    const { id, deleted, lineup, driverIds, resultNumbers } = row;
    this.lastEventId = Math.max(this.lastEventId, id);
    if (deleted) return void this.events.delete(id);
    const held = this.events.get(id);
    const event = loadEvent(
      row,
      held?.edition === row.edition ? held.lineup : unpackLineup(lineup),
      unpackIds(driverIds),
      this.labels.values,
      resultNumbers ? unpackIds(resultNumbers) : undefined,
    );
    this.events.set(id, event);
    this.arrived.add(event);
  }

  private async readAppended<Table extends typeof labels | typeof signatures, Value>(
    table: Table,
    values: Value[],
    valueOf: (row: Table['$inferSelect']) => Value,
  ): Promise<void> {
    const after: Paging<Table>['after'] = last =>
      sql`where id > ${last?.id ?? values.length - 1} order by id`;
    for await (const rows of pagesOf(this.db, table, { size: ROWS_PER_PAGE, after })) {
      values.push(...rows.map(valueOf));
    }
  }

  private async readChanged<Table extends typeof drivers | typeof events>(
    table: Table,
    paging: Omit<Paging<Table>, 'after'>,
    keep: (row: Table['$inferSelect']) => void,
  ): Promise<void> {
    const after: Paging<Table>['after'] = last =>
      sql`where (revision, id) > (${last?.revision ?? this.revision + 1}, ${last?.id ?? 0}) order by revision, id`;
    for await (const rows of pagesOf(this.db, table, { ...paging, after })) rows.forEach(keep);
  }
}
