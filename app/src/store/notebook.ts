import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';
import type { Edit } from '~/lib/notebook/edits';
import { isUnsent } from '~/lib/notebook/entries';
import {
  LocalNotebook,
  type NotebookState,
  NotStoredError,
  UNOPENED,
} from '~/lib/notebook/local-notebook';
import { notebookServer } from '~/lib/notebook/notebook-server';
import { notebookOwners, NotebookStorage } from '~/lib/notebook/notebook-storage';
import { SyncLoop } from '~/lib/notebook/sync-loop';
import { signedInOwner, useSessionStore } from './session';

/** The signed-in user's notebook. For a guest it is empty. */
export const useNotebookStore = create<NotebookState>(() => UNOPENED);

/** The run that an editor has just saved, until its event's list has scrolled to it. */
export const useLastSavedRun = create<{ id: string | null }>(() => ({ id: null }));

interface Opened {
  owner: string;
  notebook: LocalNotebook;
  loop: SyncLoop;
  stopShowing: () => void;
}

let opened: Opened | null = null;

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
  const stopNetwork = onlineManager.subscribe(online => online && void refreshNotebook());
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') void refreshNotebook();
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

export function syncNotebook(): void {
  void opened?.loop.sync();
}

/** A sync that also gives refused entries and an unread notebook another try. */
export async function refreshNotebook(): Promise<void> {
  if (!opened) return;
  const { notebook, loop } = opened;
  if (notebook.state.getState().status === 'unreadable') await notebook.load();
  notebook.state.setState({ refusals: new Map() });
  await loop.sync();
}

export function useUnsentCount(): number {
  return useNotebookStore(({ entries }) => [...entries.values()].filter(isUnsent).length);
}

const LAST_SYNC_WAIT_MS = 2000;

/** The server may have been restored since it confirmed the entries, and only a sync can tell. */
export async function syncBeforeLeaving(): Promise<void> {
  const loop = opened?.loop;
  if (!loop || !onlineManager.isOnline()) return;
  await new Promise<void>(resolve => {
    const timer = setTimeout(resolve, LAST_SYNC_WAIT_MS);
    void loop.sync().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** A copy that cannot be read or removed stays where it is, and stops nothing. */
async function erase(owner: string, how: 'erase' | 'eraseIfSynced'): Promise<void> {
  await (opened?.owner === owner ? close() : undefined);
  // A user who has signed in again, by a link, keeps their copy.
  if (how === 'eraseIfSynced' && signedInOwner() === owner) return;
  await notebookOf(owner)
    [how]()
    .catch(() => undefined);
}

/** The phone's copy goes, unless the server lacks some of it. */
export const forgetSyncedNotebook = (owner: string): Promise<void> => erase(owner, 'eraseIfSynced');

export const forgetNotebook = (owner: string): Promise<void> => erase(owner, 'erase');

export async function ownersOfNotebooks(): Promise<string[]> {
  return notebookOwners(await AsyncStorage.getAllKeys());
}
