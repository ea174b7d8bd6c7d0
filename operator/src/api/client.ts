import { QueryClient } from '@tanstack/react-query';
import createFetchClient from 'openapi-fetch';
import createQueryClient from 'openapi-react-query';
import type { paths } from './schema';
import { useSession } from './session';

/** The server's refusal, in its own words. */
export class Refusal extends Error {
  constructor(
    message: string,
    readonly status: number,
  ) {
    super(message);
  }
}

async function send(request: Request): Promise<Response> {
  const { token } = useSession.getState();
  const isOurs = token && !request.headers.has('Authorization');
  if (isOurs) request.headers.set('Authorization', `Bearer ${token}`);
  // What was just changed must not come from the browser's cache.
  const response = await fetch(request, { cache: 'no-store' }).catch(() => {
    throw new Error('The server cannot be reached. Check the connection, and try again.');
  });
  if (response.ok) return response;

  if (response.status === 401 && isOurs && token === useSession.getState().token) {
    useSession.setState({ token: null, ended: true });
  }
  const { message } = await response.json().catch(() => ({}));
  throw new Refusal(
    message ?? `The server answered ${response.status}. Try again.`,
    response.status,
  );
}

/** Plain calls. A failure throws. */
export const client = createFetchClient<paths>({ baseUrl: '/api', fetch: send });

/** Query hooks. */
export const api = createQueryClient(client);

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The server may be on this very laptop, with no network at all.
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && !(error instanceof Refusal && error.status < 500),
    },
  },
});

useSession.subscribe((now, before) => now.token !== before.token && queryClient.clear());

/** Any change can move ratings, drivers and contests, so everything on show is asked for again. */
export function refresh(): Promise<void> {
  return queryClient.invalidateQueries();
}

export function byId(id: string): { params: { path: { id: string } } } {
  return { params: { path: { id } } };
}

/** A call's options for sending a file as it is. */
export function asUpload(file: Blob): {
  body: Blob;
  bodySerializer: () => Blob;
  headers: HeadersInit;
} {
  return {
    body: file,
    bodySerializer: () => file,
    headers: { 'Content-Type': 'application/octet-stream' },
  };
}
