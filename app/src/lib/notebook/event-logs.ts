import type { NotebookEvent, RunEntry } from '@autocross/rules/notebook';
import { type Entries, type Entry, inRunOrder, isLiveEvent, isLiveRun, runsOf } from './entries';

/** An event with its runs, in order of run number. */
export interface EventLog {
  event: Entry<NotebookEvent>;
  runs: Entry<RunEntry>[];
}

export function eventLog(entries: Entries, id: string): EventLog | undefined {
  const event = entries.get(id);
  return event && isLiveEvent(event) ? { event, runs: runsOf(entries, id) } : undefined;
}

const orderOf = ({ event: { record } }: EventLog): string => record.date + record.updatedAt;

/** Newest first. */
export function eventLogs(entries: Entries): EventLog[] {
  const all = [...entries.values()];
  const logs = new Map<string, EventLog>(
    all.filter(isLiveEvent).map(event => [event.record.id, { event, runs: [] }]),
  );
  for (const run of all.filter(isLiveRun)) logs.get(run.record.notebookEventId)?.runs.push(run);
  for (const { runs } of logs.values()) runs.sort(inRunOrder);
  return [...logs.values()].sort((a, b) => (orderOf(a) < orderOf(b) ? 1 : -1));
}
