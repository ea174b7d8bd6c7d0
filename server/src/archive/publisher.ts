import type { Connection, Database } from '../db/database';
import { vacuum } from '../db/vacuum';
import type { Evidence } from '../identity/evidence';
import { holdersOf } from '../identity/holders';
import { nameIndexOf } from '../identity/name-index';
import { readEvidence } from '../identity/read-evidence';
import type { Log } from '../log';
import { giveWay } from '../give-way';
import type { ResultStore } from '../store/result-store';
import { readRevision, recordChange } from '../store/revisions';
import { type StoreAccess, storeAccess } from '../store/store-access';
import type { Archive } from './archive';
import { ArchiveBuilder, type Preparation } from './archive-builder';
import { identifyChanged, markPublished, readUnpublished } from './publication';
import { Upkeep } from './upkeep';

/** Changes that nobody publishes, as when a folder import is cut short, go out after this. */
const ABANDONED_AFTER_MS = 15_000;
const CHANGES_BEFORE_VACUUM = 1000;

/** Serves one archive to readers while changes are stored, and then swaps in the next. */
export class Publisher {
  private readonly withStore: StoreAccess;
  private readonly builder: ArchiveBuilder;
  private readonly upkeep: Upkeep;
  private latest?: Archive;
  private catchingUp?: Promise<unknown>;

  constructor(
    private readonly connection: Pick<Connection, 'db' | 'engine' | 'locks'>,
    log: Log,
    preparations: readonly Preparation[],
  ) {
    this.withStore = storeAccess(connection.locks.archive);
    this.builder = new ArchiveBuilder(preparations);
    this.upkeep = new Upkeep(log);
  }

  /** Loads the archive, and finishes whatever a crash left unpublished. */
  async open(): Promise<void> {
    await this.publish();
    // The first import after a start would otherwise wait for these indexes.
    this.upkeep.add(() =>
      this.withStore(async store => {
        const signatures = await store.catchUpSignatures();
        await nameIndexOf(signatures.values);
        await holdersOf(store.drivers);
        await giveWay();
        signatures.indexValues();
      }),
    );
  }

  close(): Promise<void> {
    return this.upkeep.finish();
  }

  /** Has everything that any process had published when it was called. */
  async archive(): Promise<Archive> {
    const { db, engine } = this.connection;
    const published = engine === 'postgresql' ? (await readRevision(db)).published : 0;
    while (!this.latest || this.latest.revision < published) {
      await (this.catchingUp ??= this.publish().finally(() => (this.catchingUp = undefined)));
    }
    return this.latest;
  }

  /** Stores a change that readers see after the next `publish`. */
  write<T>(change: (store: ResultStore) => Promise<T>): Promise<T> {
    return this.withStore(store => {
      // It goes on trying until something publishes, since the database may be down for a while.
      this.upkeep.repeat(() => this.publish(), ABANDONED_AFTER_MS);
      return change(store);
    });
  }

  /** Identifies and rates what has changed, and hands readers the result in one step. */
  publish(): Promise<Archive> {
    return this.withStore(async store => {
      const unpublished = await readUnpublished(store.db);
      await identifyChanged(store, unpublished);
      if (this.latest?.revision !== store.revision) this.latest = await this.builder.build(store);
      if (unpublished.changes) await markPublished(store, unpublished);
      if (unpublished.changes >= CHANGES_BEFORE_VACUUM)
        this.upkeep.add(() => vacuum(this.connection));
      this.upkeep.stopRepeating();
      return this.latest;
    });
  }

  /** Makes a ruling on who is who, and publishes. `rule` returns the signatures that it affects. */
  async amend(
    rule: (tx: Database, evidence: Evidence) => Promise<Iterable<number>>,
  ): Promise<Archive> {
    await this.publish();
    await this.write(async store => {
      const evidence = await readEvidence(store);
      await store.db.transaction(async tx => recordChange(tx, await rule(tx, evidence)));
    });
    return this.publish();
  }

  withEvidence<T>(read: (evidence: Evidence) => Promise<T> | T): Promise<T> {
    return this.withStore(async store => read(await readEvidence(store)));
  }
}
