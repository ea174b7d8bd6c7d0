import { Paces } from '../pace/paces';
import { replayPace } from '../pace/replay';
import { giveWay } from '../give-way';
import { type Replay, replay } from '../ratings/replay';
import type { ResultStore } from '../store/result-store';
import { indexRows } from '../store/row-index';
import type { Archive } from './archive';
import { assembleArchive } from './assemble-archive';

/** Derives what readers will want from a new archive, before any of them can see it. */
export type Preparation = (archive: Archive) => Promise<unknown> | unknown;

/** Makes each archive from the stored results, reusing what it worked out for the last. */
export class ArchiveBuilder {
  private rated?: Replay;
  private paces?: Paces;

  constructor(private readonly preparations: readonly Preparation[]) {}

  async build(store: ResultStore): Promise<Archive> {
    const { revision, drivers } = store;
    const events = store.inDateOrder();
    const driverRows = await indexRows(
      events.map(event => event.driverIds),
      drivers.length,
    );
    const rated = (this.rated = await replay(events, drivers.length, this.rated));
    const labels = store.labels.values;
    const paced = await replayPace(events, drivers.length, labels, this.paces?.replay);
    const paces = (this.paces = this.paces?.replay === paced ? this.paces : new Paces(paced));
    const archive = assembleArchive({
      revision,
      events,
      drivers,
      labels,
      driverRows,
      rated,
      paces,
    });
    for (const prepare of this.preparations) {
      await giveWay();
      await prepare(archive);
    }
    return archive;
  }
}
