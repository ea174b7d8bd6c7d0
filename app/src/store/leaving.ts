import { ownerOf } from '@autocross/rules/account';
import { onlineManager } from '@tanstack/react-query';
import { client } from '~/lib/api/client';
import { statusOf } from '~/lib/api/error';
import { removeDataFile } from '~/lib/data-file';
import { loadLater } from '~/lib/load-later';
import { forgetDrafts, ownersOfDrafts } from './drafts';
import { noteOnExpiredSession, useExpiredSession } from './expired-session';
import { useLinkRequestStore } from './link-request';
import { forgetRecentDrivers } from './recent-drivers';
import { type Departure, departures, signedInOwner } from './session';
import { deviceStore } from './storage';
import { forgetTools, ownersOfTools, putToolsAway } from './tools';

/** Sessions that were signed out of here, until the server has ended them too. */
const useSignOuts = deviceStore<{ tokens: string[] }>('sign-outs', { tokens: [] });

/**
 * Leaves nothing of one user's for the next to see. What exists only on this device is filed
 * under its owner, until they return or their account is deleted.
 */
async function leaveDevice({ user, token, cause }: Departure): Promise<void> {
  const owner = ownerOf(user);
  if (cause === 'expired') useExpiredSession.setState({ owner, email: user.email }, true);
  if (cause === 'signed out') useSignOuts.setState(held => ({ tokens: [...held.tokens, token] }));
  useLinkRequestStore.setState({ request: null });
  forgetRecentDrivers();
  putToolsAway(owner);
  removeDataFile();
  if (cause === 'deleted') return wipe(owner);
  // An expired session may mean a restored server, which needs this device's whole copy.
  if (cause === 'signed out') await (await loadLater()).notebook.forgetSyncedNotebook(owner);
  await settleWithServer();
}

async function wipe(owner: string): Promise<void> {
  forgetDrafts(owner);
  forgetTools(owner);
  await (await loadLater()).notebook.forgetNotebook(owner);
}

async function endOnServer(token: string): Promise<void> {
  try {
    await client.POST('/auth/logout', { headers: { Authorization: `Bearer ${token}` } });
  } catch (error) {
    if (statusOf(error) !== 401) throw error;
  }
  useSignOuts.setState(({ tokens }) => ({ tokens: tokens.filter(held => held !== token) }));
}

async function wipeIfDeleted(owner: string): Promise<void> {
  const { deleted } = (await client.POST('/auth/account-status', { body: { owner } })).data!;
  if (deleted) await wipe(owner);
  noteOnExpiredSession(owner, deleted ? { account: 'deleted', email: '' } : { account: 'kept' });
}

/** Whatever fails is tried again at the next launch or connection. */
export async function settleWithServer(): Promise<void> {
  const notebooks = await (await loadLater()).notebook.ownersOfNotebooks().catch(() => []);
  const expired = useExpiredSession.getState()?.owner ?? [];
  const owners = new Set([expired, notebooks, ownersOfDrafts(), ownersOfTools()].flat());
  await Promise.allSettled([
    ...useSignOuts.getState().tokens.map(endOnServer),
    ...[...owners].filter(owner => owner !== signedInOwner()).map(wipeIfDeleted),
  ]);
}

/** Clears up after each user who leaves. Returns the stop. */
export function watchDepartures(): () => void {
  const stops = [
    departures.subscribe(departure => void leaveDevice(departure!)),
    onlineManager.subscribe(online => online && void settleWithServer()),
  ];
  return () => stops.forEach(stop => stop());
}
