const ms = record => new Date(record.updatedAt).getTime();
const markOf = record => record.title ?? `${record.notes}/${record.swayFront}`;
const keyOf = record => [record.id, record.updatedAt, record.deleted, markOf(record)].join();

/** Clamping can put a stamp a few milliseconds past the server's clock. */
const SLACK_MS = 200;

/**
 * Every write that a phone stored, with bounds on when it counts as made. It judges the outcome
 * without the merge code: a write counts at its own stamp, or at its first arrival if that is sooner.
 */
export class WriteHistory {
  private writes = new Map();
  private purges = 0;

  constructor(private nowMs: () => number) {}

  saved(records) {
    for (const record of records) {
      if (this.writes.has(keyOf(record))) continue;
      const earliest = Math.min(ms(record), this.nowMs());
      this.writes.set(keyOf(record), { record, earliest, latest: ms(record) });
    }
  }

  arrived(sent, reply) {
    const merged = [...reply.events, ...reply.runs];
    const records = [...sent.events, ...sent.runs];
    this.saved(records);
    for (const record of records) {
      const write = this.writes.get(keyOf(record));
      const stands = merged.find(({ id }) => id === record.id);
      const isFirst = write.firstEra === undefined;
      // A purge makes the server forget, so what arrives after one may count afresh.
      if (isFirst || write.lastEra !== this.purges) {
        write.latest = Math.min(ms(record), this.nowMs() + SLACK_MS);
      }
      write.firstEra ??= this.purges;
      write.lastEra = this.purges;
      if (isFirst && markOf(stands) === markOf(record) && stands.deleted === record.deleted) {
        write.earliest = Math.min(ms(stands), write.latest);
      }
    }
  }

  purged() {
    this.purges++;
  }

  /** The writes that do not stand although nothing later explains it. */
  wronglyLost(standing) {
    const writes = [...this.writes.values()];
    return writes.filter(write => {
      const { id, notebookEventId, deleted } = write.record;
      const final = standing.find(record => record.id === id);
      if (deleted ? !final : final && markOf(final) === markOf(write.record)) return false;

      return !writes.some(other => {
        const { record } = other;
        const isLater = other !== write && other.latest >= write.earliest;
        if (deleted) {
          const bringsBack = !record.deleted && [record.id, record.notebookEventId].includes(id);
          return bringsBack && (isLater || other.lastEra > write.firstEra);
        }
        if (record.deleted) return isLater && [id, notebookEventId].includes(record.id);
        return isLater && record.id === id && final && markOf(final) === markOf(record);
      });
    });
  }
}
