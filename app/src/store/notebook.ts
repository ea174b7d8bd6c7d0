import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';
import type { Edit } from '~/lib/notebook/edits';
import { pendingRecords } from '~/lib/notebook/entries';
import {
  LocalNotebook,
  type NotebookState,
  NotStoredError,
  UNOPENED,
} from '~/lib/notebook/local-notebook';
import { notebookServer } from '~/lib/notebook/notebook-server';
import { NotebookStorage } from '~/lib/notebook/notebook-storage';
import { SyncLoop } from '~/lib/notebook/sync-loop';
import { ownerOf } from '~/lib/owner';
import { type User, useSessionStore } from './session';

/** The signed-in user's notebook. For a guest it is empty. */
export const useNotebookStore = create<NotebookState>(() => UNOPENED);

interface Opened {
  owner: string;
  notebook: LocalNotebook;
  loop: SyncLoop;
  stopShowing: () => void;
}

let opened: Opened | null = null;

function signedInOwner(): string | undefined {
  const { user } = useSessionStore.getState();
  return user ? ownerOf(user) : undefined;
}

function notebookOf(owner: string): LocalNotebook {
  return new LocalNotebook(new NotebookStorage(AsyncStorage, owner), () => Date.now());
}

function open(owner: string): void {
  const notebook = notebookOf(owner);
  const server = notebookServer(() => signedInOwner() === owner);
  const loop = new SyncLoop(notebook, server);
  const stopShowing = notebook.state.subscribe(state => useNotebookStore.setState(state));
  opened = { owner, notebook, loop, stopShowing };
  void notebook.load().then(() => loop.sync());
}

async function close(): Promise<void> {
  if (!opened) return;
  const { notebook, loop, stopShowing } = opened;
  opened = null;
  loop.stop();
  stopShowing();
  useNotebookStore.setState(UNOPENED);
  await notebook.close();
}

function followSession(): void {
  const owner = signedInOwner();
  if (owner === opened?.owner) return;
  void close();
  if (owner) open(owner);
}

/** Opens the notebook of whoever is signed in, and syncs it on reconnecting and on returning. */
export function keepNotebookSynced(): () => void {
  followSession();
  const stopSession = useSessionStore.subscribe(followSession);
  const stopNetwork = onlineManager.subscribe(online => online && void opened?.loop.sync());
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') void opened?.loop.sync();
  });
  return () => {
    stopSession();
    stopNetwork();
    appState.remove();
    void close();
  };
}

/** Resolves once the edit is on the phone's storage. Sending it follows by itself. */
export async function editNotebook(edit: Edit): Promise<void> {
  if (!opened) throw new NotStoredError('No notebook is open');
  const { notebook, loop } = opened;
  await notebook.edit(edit);
  void loop.sync();
}

/** At the driver's request, which also gives refused entries and an unread notebook another try. */
export async function refreshNotebook(): Promise<void> {
  if (!opened) return;
  const { notebook, loop } = opened;
  if (notebook.state.getState().status === 'unreadable') await notebook.load();
  notebook.state.setState({ refusals: new Map() });
  await loop.sync();
}

export function usePendingCount(): number {
  return useNotebookStore(({ entries }) => pendingRecords(entries).length);
}

const LAST_SYNC_WAIT_MS = 2000;

/** The server may have been restored since it confirmed the entries, and only a sync can tell. */
function syncBriefly(loop: SyncLoop): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, LAST_SYNC_WAIT_MS);
    void loop.sync().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** For signing out. The phone's copy goes, unless the server lacks some of it. */
export async function leaveNotebook(): Promise<void> {
  if (opened && onlineManager.isOnline()) await syncBriefly(opened.loop);
  const notebook = opened?.notebook;
  await close();
  // A copy that cannot be read or removed stays where it is, and must not stop the sign-out.
  await notebook?.eraseIfSynced().catch(() => undefined);
}

/** For deleting the account. */
export async function forgetNotebook(user: User): Promise<void> {
  const owner = ownerOf(user);
  if (opened?.owner === owner) await close();
  await notebookOf(owner).erase();
}
