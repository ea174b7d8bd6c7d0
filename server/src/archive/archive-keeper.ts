import type { Connection, Database } from '../db/database';
import { vacuum } from '../db/vacuum';
import { warmIdentity } from '../drivers/identity/identify-drivers';
import type { Roll } from '../drivers/identity/roll';
import type { Log } from '../log';
import { type Replay, replay } from '../ratings/replay';
import type { Archive } from './archive';
import { buildArchive } from './build-archive';
import { Ledger } from './ledger';
import { giveWay } from '../pacer';
import { identifyChanged, markPublished, readUnpublished } from './publication';
import { readRoll } from './read-roll';
import { readRevision, recordChange } from './revisions';

/** Derives what readers will want from a new archive, before any of them can see it. */
export type Preparation = (archive: Archive) => Promise<unknown> | unknown;

/** Changes that nobody publishes, as when a folder import is cut short, go out after this. */
const ABANDONED_AFTER_MS = 15_000;
const CHANGES_BEFORE_VACUUM = 1000;

/** Serves one archive while the next is made, and lets one writer in at a time. */
export class ArchiveKeeper {
  private readonly ledger: Ledger;
  private archive?: Archive;
  private rated?: Replay;
  private catchingUp?: Promise<unknown>;
  private background: Promise<unknown> = Promise.resolve();
  private abandonTimer?: NodeJS.Timeout;

  constructor(
    private readonly connection: Pick<Connection, 'db' | 'engine' | 'locks'>,
    private readonly log: Log,
    private readonly preparations: readonly Preparation[],
  ) {
    this.ledger = new Ledger(connection.locks.archive.db);
  }

  /** Loads the archive, and finishes whatever a crash left unpublished. */
  async open(): Promise<void> {
    await this.publish();
    this.inBackground(() => this.withRoll(warmIdentity));
    this.inBackground(() =>
      this.locked(async () => (await this.ledger.catchUpSignatures()).indexValues()),
    );
  }

  async close(): Promise<void> {
    clearInterval(this.abandonTimer);
    await this.background;
  }

  /** Has everything that any process had published when it was called. */
  async current(): Promise<Archive> {
    const { db, engine } = this.connection;
    const published = engine === 'postgresql' ? (await readRevision(db)).published : 0;
    while (!this.archive || this.archive.revision < published) {
      await (this.catchingUp ??= this.publish().finally(() => (this.catchingUp = undefined)));
    }
    return this.archive;
  }

  /** Stores a change that readers see after the next `publish`. */
  write<T>(change: (ledger: Ledger) => Promise<T>): Promise<T> {
    return this.locked(async () => {
      this.publishIfAbandoned();
      return change(this.ledger);
    });
  }

  /** Identifies and rates what has changed, and hands readers the result in one step. */
  publish(): Promise<Archive> {
    return this.locked(async () => {
      const { ledger } = this;
      const unpublished = await readUnpublished(ledger.db);
      await identifyChanged(ledger, unpublished);
      if (this.archive?.revision !== ledger.revision) this.archive = await this.build();
      if (unpublished.changes) await markPublished(ledger, unpublished);
      if (unpublished.changes >= CHANGES_BEFORE_VACUUM)
        this.inBackground(() => vacuum(this.connection));
      clearInterval(this.abandonTimer);
      return this.archive;
    });
  }

  /** Makes a ruling on who is who, and publishes. `rule` returns the signatures that it affects. */
  async amend(rule: (tx: Database, roll: Roll) => Promise<Iterable<number>>): Promise<Archive> {
    await this.publish();
    await this.write(async ledger => {
      const roll = await readRoll(ledger);
      await ledger.db.transaction(async tx => recordChange(tx, await rule(tx, roll)));
    });
    return this.publish();
  }

  withRoll<T>(read: (roll: Roll) => Promise<T> | T): Promise<T> {
    return this.locked(async () => read(await readRoll(this.ledger)));
  }

  /** Goes on trying until something publishes, since the database may be down for a while. */
  private publishIfAbandoned(): void {
    clearInterval(this.abandonTimer);
    this.abandonTimer = setInterval(
      () => this.inBackground(() => this.publish()),
      ABANDONED_AFTER_MS,
    ).unref();
  }

  private locked<T>(work: () => Promise<T>): Promise<T> {
    return this.connection.locks.archive.hold(async () => {
      await giveWay();
      await this.ledger.catchUp();
      return work();
    });
  }

  private async build(): Promise<Archive> {
    const { ledger } = this;
    const { revision, drivers } = ledger;
    const events = ledger.inDateOrder();
    const driverRows = await ledger.driverRows.index(events, drivers.length);
    const rated = (this.rated = await replay(events, drivers.length, this.rated));
    const archive = buildArchive({
      revision,
      events,
      drivers,
      labels: ledger.labels.values,
      driverRows,
      rated,
    });
    for (const prepare of this.preparations) {
      await giveWay();
      await prepare(archive);
    }
    return archive;
  }

  private inBackground(work: () => Promise<unknown>): void {
    this.background = this.background
      .then(work)
      .catch((err: unknown) => this.log.error({ err }, 'Upkeep of the archive failed'));
  }
}
