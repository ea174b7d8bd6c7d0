import type { Query } from '@tanstack/react-query';
import { client } from '~/lib/api/client';
import { refreshRecentDrivers } from '~/store/recent-drivers';
import { isFromBefore, LAUNCHED_AT, queryClient } from './query-client';

/** Kept among the replies, so that it is stored and forgotten with them. */
const KNOWN = ['get', '/revision'];

interface Known {
  revision: string;
  rulings: string | null;
  /** Replies from before this moment may hold a name that has since been hidden or changed. */
  ruledAt: number;
}

function showsResults({ queryKey }: Query): boolean {
  return !['/revision', '/server', '/me'].includes(String(queryKey[1]));
}

/** Fetches again what is showing, and marks the rest to be fetched when it is next shown. */
export function refreshReplies(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: showsResults });
}

/** Asks whether the server's results have changed, and brings this device's copies up to date. */
export async function checkRevision(): Promise<void> {
  const { data } = await client.GET('/revision');
  const known = queryClient.getQueryData<Known>(KNOWN);
  const { revision } = data!;
  const rulings = data!.rulings ?? known?.rulings ?? null;
  // With nothing known, only what an earlier launch stored is in doubt.
  const ruledAt = !known ? LAUNCHED_AT : rulings === known.rulings ? known.ruledAt : Date.now();
  if (revision !== known?.revision || rulings !== known.rulings) {
    queryClient.setQueryData<Known>(KNOWN, { revision, rulings, ruledAt });
    if (known) void refreshReplies();
  }

  queryClient.removeQueries({
    predicate: query =>
      showsResults(query) && query.getObserversCount() === 0 && isFromBefore(query, ruledAt),
  });
  if (rulings !== null) await refreshRecentDrivers(rulings);
}
