import { randomUUID } from 'node:crypto';
import { nextRun } from '@autocross/rules/notebook';
import { saveEvent, saveRun } from '../../app/src/lib/notebook/edits';
import { pendingRecords } from '../../app/src/lib/notebook/entries';
import { eventLogs } from '../../app/src/lib/notebook/event-logs';
import { LocalNotebook } from '../../app/src/lib/notebook/local-notebook';
import { NotebookStorage } from '../../app/src/lib/notebook/notebook-storage';
import { openOffers } from '../../app/src/lib/notebook/offers';
import { syncOnce } from '../../app/src/lib/notebook/sync';
import type { Reply } from '../../server/test/caller';

class MemoryStorage {
  values = new Map<string, string>();
  isFull = false;

  async multiGet(keys) {
    return keys.map(key => [key, this.values.get(key) ?? null]);
  }

  async multiSet(pairs) {
    if (this.isFull) throw new Error('The disk is full');
    for (const [key, value] of pairs) this.values.set(key, value);
  }

  async multiRemove(keys) {
    for (const key of keys) this.values.delete(key);
  }
}

export interface Request {
  method: string;
  path: string;
  body?;
}

/** The app's own notebook and sync, on storage in memory, calling a real server. */
export class Phone {
  notebook!: LocalNotebook;
  storage = new MemoryStorage();
  skewMs = 0;
  sent: Request[] = [];
  /** Stands between the phone and the server, to lose, delay or change an exchange. */
  network = (_request: Request, deliver: () => Promise<Reply>): Promise<Partial<Reply>> =>
    deliver();

  constructor(
    private clock,
    public caller,
  ) {}

  server = {
    push: (records, since) =>
      this.call({ method: 'POST', path: '/me/notebook/sync', body: { ...records, since } }),
    pull: since => this.call({ method: 'GET', path: `/me/notebook?since=${since ?? ''}` }),
  };

  private async call(request: Request) {
    this.sent.push(request);
    const deliver = () => this.caller.call(request.method, request.path, request.body);
    const { status, body } = await this.network(request, deliver);
    if (status !== 200) throw Object.assign(new Error(body?.message), { status });
    return body;
  }

  /** Also a restart: nothing but the storage is kept. */
  async start(owner = 'owner') {
    const nowMs = () => this.clock.now().getTime() + this.skewMs;
    this.notebook = new LocalNotebook(new NotebookStorage(this.storage, owner), nowMs);
    await this.notebook.load();
    return this;
  }

  get state() {
    return this.notebook.state.getState();
  }

  get records() {
    const entries = eventLogs(this.state.entries).flatMap(log => [log.event, ...log.runs]);
    return entries.map(entry => entry.record).sort(byId);
  }

  get offers() {
    return openOffers(this.state.entries);
  }

  /** Queues many records in one write. */
  queue(records) {
    const entries = records.map(record => [record.id, { record, pendingSync: true }]);
    return this.notebook.change(() => new Map(entries));
  }

  get pending() {
    return pendingRecords(this.state.entries);
  }

  get(id) {
    return this.state.entries.get(id)?.record;
  }

  async sync() {
    await syncOnce(this.notebook, this.server);
  }

  async saveEvent(fields = {}) {
    const event = {
      id: randomUUID(),
      title: 'Points 1',
      date: '2026-10-01',
      eventId: null,
      ...fields,
    };
    await this.notebook.edit(saveEvent(event));
    return this.get(event.id);
  }

  async saveRun(event, fields = {}) {
    const run = { ...nextRun(undefined), id: randomUUID(), notebookEventId: event.id, ...fields };
    await this.notebook.edit(saveRun(run, event));
    return this.get(run.id);
  }
}

export const byId = (a, b) => a.id.localeCompare(b.id);

export const DAY_MS = 86_400_000;

export async function losingReplies(_request, deliver) {
  await deliver();
  return { status: 0 };
}

export const working = (_request, deliver) => deliver();
