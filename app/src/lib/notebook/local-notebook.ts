import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Edit } from './edits';
import { type Changes, type Entries, isUnsent, withChanges } from './entries';
import type { NotebookStorage } from './notebook-storage';

export interface NotebookState {
  status: 'loading' | 'ready' | 'unreadable';
  entries: Entries;
  /** Null until this phone has had its first copy from the server. */
  cursor: string | null;
  /** The server's reasons, by record ID. A refused entry waits for an edit, a retry or a restart. */
  refusals: ReadonlyMap<string, string>;
  /** How the last attempt to sync ended. */
  lastSync: 'done' | 'failed' | 'unstored' | null;
  /** The reason, if it failed because the whole request was turned away. */
  turnedAway: string | null;
}

export const UNOPENED: NotebookState = {
  status: 'loading',
  entries: new Map(),
  cursor: null,
  refusals: new Map(),
  lastSync: null,
  turnedAway: null,
};

/** The phone's storage refused a write. */
export class NotStoredError extends Error {}

/** One user's notebook in memory. Nothing shows here before it is on the phone's storage. */
export class LocalNotebook {
  readonly state = createStore<NotebookState>(() => UNOPENED);

  private readonly turns = new Mutex();
  private closed = false;

  constructor(
    private readonly storage: NotebookStorage,
    private readonly nowMs: () => number,
  ) {}

  load(): Promise<void> {
    return this.turns.runExclusive(async () => {
      try {
        this.state.setState({ ...(await this.storage.load()), status: 'ready' });
      } catch {
        this.state.setState({ status: 'unreadable' });
      }
    });
  }

  /** Resolves once the edit is stored, and rejects with nothing changed if it could not be. */
  async edit(edit: Edit): Promise<void> {
    const changed = await this.change(entries => edit(entries, this.nowMs()));
    const { refusals } = this.state.getState();
    if (refusals.size === 0) return;
    this.state.setState({ refusals: new Map([...refusals].filter(([id]) => !changed.has(id))) });
  }

  /** The cursor is stored after the records that it covers. */
  change(decide: (entries: Entries) => Changes, cursor?: string): Promise<Changes> {
    return this.turns.runExclusive(async () => {
      const held = this.state.getState();
      if (this.closed || held.status !== 'ready') throw new NotStoredError('Notebook is not open');
      let changes = decide(held.entries);
      try {
        if (changes.size > 0) {
          const elsewhere = await this.storage.changedElsewhere(changes.keys(), held.entries);
          const entries = withChanges(held.entries, elsewhere);
          if (elsewhere.size > 0) changes = decide(entries);
          if (changes.size > 0) await this.storage.write(changes);
          this.state.setState({ entries: withChanges(entries, changes) });
        }
        if (cursor !== undefined && cursor !== held.cursor) {
          await this.storage.writeCursor(cursor);
          this.state.setState({ cursor });
        }
      } catch (cause) {
        throw new NotStoredError('The notebook could not be stored', { cause });
      }
      return changes;
    });
  }

  /** Nothing is written after this, so a reply that is still on its way cannot undo an erase. */
  close(): Promise<void> {
    return this.turns.runExclusive(() => {
      this.closed = true;
    });
  }

  async erase(): Promise<void> {
    await this.close();
    await this.storage.erase();
  }

  /** Asks the storage, which also has what other browser tabs saved. */
  async eraseIfSynced(): Promise<void> {
    await this.close();
    const { entries } = await this.storage.load();
    if (![...entries.values()].some(isUnsent)) await this.storage.erase();
  }
}
