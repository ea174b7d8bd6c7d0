import { api } from '~/lib/api/client';

/** What this server offers. Until it has said, nothing is assumed. */
export function useServerInfo(): { demo: boolean; magicLink: boolean } {
  const { data } = api.useQuery('get', '/server', undefined, { staleTime: 10 * 60_000 });
  return data ?? { demo: false, magicLink: false };
}
