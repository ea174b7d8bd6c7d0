import { api } from '~/lib/api/client';

interface ServerInfo {
  demo: boolean;
  magicLink: boolean;
  operator?: { name: string | null; contact: string | null };
}

/** What this server offers. Until it has said, nothing is assumed. */
export function useServerInfo(): ServerInfo {
  const { data } = api.useQuery('get', '/server', undefined, { staleTime: 10 * 60_000 });
  return data ?? { demo: false, magicLink: false };
}
