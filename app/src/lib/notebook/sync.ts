import {
  byKind,
  MAX_SYNC_RECORDS,
  type NotebookPage,
  type NotebookRecord,
  type NotebookRecords,
} from '@autocross/rules/notebook';
import { isCurrent, pendingRecords } from './entries';
import type { LocalNotebook } from './local-notebook';
import { confirm, receive, receiveFullCopy, receiveRestoredCopy } from './reconcile';

/** The notebook's two calls, as one user. A refusal is an error with the reply's `status`. */
export interface NotebookServer {
  /** Answers 412, and stores nothing, if the notebook has changed since the cursor. */
  push: (records: NotebookRecords, since: string) => Promise<NotebookRecords>;
  pull: (since: string | null) => Promise<NotebookPage>;
}

const BEHIND = 412;
/** The statuses for invalid, no room and too large. No other is the records' fault. */
const REFUSALS = [400, 409, 413, 422];

function statusOf(error: unknown): number {
  return error instanceof Error && 'status' in error ? Number(error.status) : 0;
}

/** The words of a 4xx, which the driver should see. */
export function reasonOf(error: unknown): string | null {
  return Math.floor(statusOf(error) / 100) === 4 ? (error as Error).message : null;
}

/** An event reaches the server before its runs, and is deleted after them. */
function queueOf(notebook: LocalNotebook): NotebookRecord[] {
  const { entries, refusals } = notebook.state.getState();
  const { events, runs } = byKind(pendingRecords(entries).filter(({ id }) => !refusals.has(id)));
  return [...events.filter(e => !e.deleted), ...runs, ...events.filter(e => e.deleted)];
}

/** A refusal is put down to a record only when it was sent alone. */
async function push(
  notebook: LocalNotebook,
  server: NotebookServer,
  batch: NotebookRecord[],
): Promise<'taken' | 'behind' | 'refused'> {
  try {
    const { events, runs } = await server.push(byKind(batch), notebook.state.getState().cursor!);
    await notebook.change(entries => confirm(entries, batch, [...events, ...runs]));
    return 'taken';
  } catch (error) {
    if (statusOf(error) === BEHIND) return 'behind';
    if (!REFUSALS.includes(statusOf(error))) throw error;
    if (batch.length === 1) refuse(notebook, batch[0]!, (error as Error).message);
    return 'refused';
  }
}

function refuse(notebook: LocalNotebook, record: NotebookRecord, reason: string): void {
  const { entries, refusals } = notebook.state.getState();
  if (!isCurrent(entries, record)) return;
  notebook.state.setState({ refusals: new Map(refusals).set(record.id, reason) });
}

/** Pages are applied together, since only a whole copy can say what is gone. */
async function pull(notebook: LocalNotebook, server: NotebookServer): Promise<void> {
  const records = new Map<string, NotebookRecord>();
  let { cursor } = notebook.state.getState();
  let full = false;
  let restored = false;
  let page: NotebookPage;
  do {
    page = await server.pull(cursor);
    if (page.full) records.clear();
    full ||= page.full;
    restored ||= page.restored;
    for (const record of [...page.events, ...page.runs]) records.set(record.id, record);
    cursor = page.cursor;
  } while (page.more);

  // The storage may hold the only copy of what another browser tab synced.
  if (restored) await notebook.load();
  const apply = restored ? receiveRestoredCopy : full ? receiveFullCopy : receive;
  await notebook.change(entries => apply(entries, [...records.values()]), cursor);
}

/**
 * Sends the queue and takes in other devices' changes. The server takes a batch only from a phone
 * that has heard all it has, so whatever the batch replaces is already here to be offered back.
 */
export async function syncOnce(notebook: LocalNotebook, server: NotebookServer): Promise<void> {
  const cursor = (): string | null => notebook.state.getState().cursor;
  let size = MAX_SYNC_RECORDS;
  let hasPulled = !cursor();
  if (hasPulled) await pull(notebook, server);
  for (;;) {
    const [batch, sentAt] = [queueOf(notebook).slice(0, size), cursor()];
    if (batch.length === 0 && hasPulled) return;
    const outcome = batch.length > 0 ? await push(notebook, server, batch) : null;
    // Batches are halved until the record at fault stands alone, and then grow again.
    size = outcome === 'refused' ? batch.length >> 1 || 1 : Math.min(2 * size, MAX_SYNC_RECORDS);
    if (outcome === 'refused') continue;
    await pull(notebook, server);
    hasPulled = true;
    if (outcome === 'behind' && cursor() === sentAt) throw new Error('The server gave no news');
  }
}
