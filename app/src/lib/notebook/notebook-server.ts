import { client } from '~/lib/api/client';
import { send } from '~/lib/api/transport';
import type { NotebookServer } from './sync';

/** Every request asks `isOwner` as it is signed, so that a queue never goes out as someone else. */
export function notebookServer(isOwner: () => boolean): NotebookServer {
  const fetch = async (request: Request): Promise<Response> => {
    if (!isOwner()) throw new Error('The notebook’s owner has signed out');
    return send(request);
  };
  return {
    async push(records, since) {
      return (await client.POST('/me/notebook/sync', { body: { ...records, since }, fetch })).data!;
    },
    async pull(since) {
      const params = { query: { since: since ?? undefined } };
      return (await client.GET('/me/notebook', { params, fetch })).data!;
    },
  };
}
