import type { NotebookEvent, RunEntry } from '@autocross/rules/notebook';
import { stampAfter } from '@autocross/rules/notebook-merge';
import { type Changes, type Entries, queued, runsOf } from './entries';

/** A record from an editor. `updatedAt` is that of the version it was opened on, if any. */
type Edited<T> = Omit<T, 'updatedAt' | 'deleted'> & { updatedAt?: string };

/** What the driver did, as changes to the entries at the phone's time. */
export type Edit = (entries: Entries, nowMs: number) => Changes;

function stamped<T extends { id: string; updatedAt?: string }>(
  edited: T,
  entries: Entries,
  nowMs: number,
): T & { updatedAt: string; deleted: false } {
  const opened = edited.updatedAt ? { updatedAt: edited.updatedAt } : undefined;
  const updatedAt = stampAfter([opened, entries.get(edited.id)?.record], nowMs);
  return { ...edited, updatedAt, deleted: false };
}

export function saveEvent(event: Edited<NotebookEvent>): Edit {
  return (entries, nowMs) => queued([stamped(event, entries, nowMs)]);
}

/** If another phone deleted the event while the editor was open, saving brings it back. */
export function saveRun(run: Edited<RunEntry>, event: NotebookEvent): Edit {
  return (entries, nowMs) => {
    const isGone = entries.get(event.id)?.record.deleted ?? true;
    const restored = isGone ? [stamped(event, entries, nowMs)] : [];
    return queued([...restored, stamped(run, entries, nowMs)]);
  };
}

/** Deletes a run, or an event with its runs. */
export function deleteRecord(id: string): Edit {
  return (entries, nowMs) => {
    const held = entries.get(id);
    if (!held) return new Map();
    const records = [held, ...runsOf(entries, id)].map(entry => entry.record);
    const updatedAt = stampAfter(records, nowMs);
    return queued(records.map(record => ({ ...record, updatedAt, deleted: true })));
  };
}
