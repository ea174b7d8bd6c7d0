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
  push: (records: NotebookRecords) => Promise<NotebookRecords>;
  pull: (since: string | null) => Promise<NotebookPage>;
}

/** An expired session, a timeout and a rate limit say nothing against the records. */
const PASSING = [401, 408, 429];

function isRefusal(error: unknown): error is Error {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 0;
  return status >= 400 && status < 500 && !PASSING.includes(status);
}

/** An event reaches the server before its runs, and is deleted after them. */
function queueOf(notebook: LocalNotebook): NotebookRecord[] {
  const { entries, refusals } = notebook.state.getState();
  const { events, runs } = byKind(pendingRecords(entries).filter(({ id }) => !refusals.has(id)));
  return [...events.filter(e => !e.deleted), ...runs, ...events.filter(e => e.deleted)];
}

/** A refused batch is halved until the record at fault stands alone. */
async function push(
  notebook: LocalNotebook,
  server: NotebookServer,
  batch: NotebookRecord[],
): Promise<void> {
  try {
    const { events, runs } = await server.push(byKind(batch));
    await notebook.change(entries => confirm(entries, batch, [...events, ...runs]));
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (batch.length > 1) {
      await push(notebook, server, batch.slice(0, batch.length >> 1));
      await push(notebook, server, batch.slice(batch.length >> 1));
      return;
    }
    const { entries, refusals } = notebook.state.getState();
    const refused = batch.filter(record => isCurrent(entries, record));
    notebook.state.setState({
      refusals: new Map([...refusals, ...refused.map(({ id }) => [id, error.message] as const)]),
    });
  }
}

/** Pages are applied together, since only a whole copy can say what is gone. */
async function pull(
  notebook: LocalNotebook,
  server: NotebookServer,
): Promise<{ restored: boolean }> {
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
  return { restored };
}

/** Sends the queue and takes in other devices' changes. True if more was queued meanwhile. */
export async function syncOnce(notebook: LocalNotebook, server: NotebookServer): Promise<boolean> {
  // Only a cursor shows a restore, so nothing is confirmed before the phone has one.
  if (!notebook.state.getState().cursor && queueOf(notebook).length) await pull(notebook, server);
  const queue = queueOf(notebook);
  for (let at = 0; at < queue.length; at += MAX_SYNC_RECORDS) {
    await push(notebook, server, queue.slice(at, at + MAX_SYNC_RECORDS));
  }
  const { restored } = await pull(notebook, server);
  const sent = new Map(queue.map(record => [record.id, record.updatedAt]));
  return queueOf(notebook).some(record => restored || sent.get(record.id) !== record.updatedAt);
}
