import { hash } from 'node:crypto';
import { groupBy } from '@autocross/rules/collections';
import {
  byKind,
  isRunEntry,
  type NotebookEvent,
  type NotebookRecord,
} from '@autocross/rules/notebook';
import { canonical, clamped, followEvent, supersedes } from '@autocross/rules/notebook-merge';

export interface Version {
  record: NotebookRecord;
  clampedVersions: string[];
}

const REMEMBERED_VERSIONS = 20;

/** The versions that one sync touches, and which of them it changed. */
export class Merge {
  readonly changed = new Map<string, Version>();
  private readonly held = new Map<string, Version>();
  private readonly stored = new Map<string, NotebookRecord>();

  /** Takes in stored versions. One that this sync has already changed stays as changed. */
  hold(versions: readonly Version[]): void {
    for (const version of versions) {
      this.stored.set(version.record.id, version.record);
      if (!this.held.has(version.record.id)) this.held.set(version.record.id, version);
    }
  }

  recordOf(id: string): NotebookRecord | undefined {
    return this.held.get(id)?.record;
  }

  /**
   * A version from a fast clock would be clamped to a later "now" each time it was sent, and a
   * repeat would beat edits made since. So it is remembered, and counts once.
   */
  offer(sent: NotebookRecord, nowMs: number): void {
    const held = this.held.get(sent.id);
    const seen = held?.clampedVersions ?? [];
    const digest = hash('sha256', canonical(sent), 'base64url').slice(0, 12);
    if (seen.includes(digest)) return;
    const record = clamped(sent, held?.record, nowMs);
    if (held && !supersedes(record, held.record)) return;
    this.put(record, record === sent ? seen : [...seen, digest].slice(-REMEMBERED_VERSIONS));
  }

  /** The events whose runs may have to follow them: those that are deleted, or were until now. */
  unsettledEvents(): NotebookEvent[] {
    const { events } = byKind(this.records());
    return events.filter(event => event.deleted || this.stored.get(event.id)?.deleted);
  }

  /** Deletes runs with their event, and brings them back with it. All must be held by now. */
  settleRuns(): void {
    const runsOf = groupBy(byKind(this.records()).runs, run => run.notebookEventId);
    for (const event of this.unsettledEvents()) {
      const before = this.stored.get(event.id);
      for (const record of followEvent(before, event, runsOf.get(event.id) ?? [])) {
        this.put(record, this.held.get(record.id)!.clampedVersions);
      }
    }
  }

  private records(): NotebookRecord[] {
    return [...this.held.values()].map(version => version.record);
  }

  private put(record: NotebookRecord, clampedVersions: string[]): void {
    const version = { record, clampedVersions };
    this.held.set(record.id, version);
    this.changed.set(record.id, version);
  }
}

export function parentIdOf(record: NotebookRecord): string | null {
  return isRunEntry(record) ? record.notebookEventId : null;
}
