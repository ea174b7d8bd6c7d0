import { useMemo } from 'react';
import { api } from '~/lib/api/client';
import { useUser } from '~/store/session';

/** The drivers that the user follows. None for a guest. */
export function useRivalIds(): ReadonlySet<string> {
  const signedIn = useUser() !== null;
  const { data } = api.useQuery('get', '/me/rivals', undefined, { enabled: signedIn });
  return useMemo(() => new Set(signedIn ? data?.items.map(({ id }) => id) : []), [signedIn, data]);
}
