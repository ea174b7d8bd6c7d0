import type { UseQueryResult } from '@tanstack/react-query';
import { api, client } from '~/lib/api/client';
import type { components, paths } from '~/lib/api/schema';
import { queryClient } from '~/lib/query/query-client';
import { type Action, useAction } from './use-action';

export type Report = components['schemas']['Report'];
export type NewReport = NonNullable<
  paths['/me/reports']['post']['requestBody']
>['content']['application/json'];

/** Newest first. A ruling can come at any time, so each look asks again. */
export function useReports(): UseQueryResult<{ items: Report[] }, unknown> {
  return api.useQuery('get', '/me/reports', undefined, { staleTime: 0 });
}

export function useSendReport(): Action<void, NewReport> {
  return useAction({
    async mutationFn(body) {
      const sent = (await client.POST('/me/reports', { body })).data!;
      queryClient.setQueryData<{ items: Report[] }>(
        api.queryOptions('get', '/me/reports').queryKey,
        saved => ({ items: [sent, ...(saved?.items ?? []).filter(({ id }) => id !== sent.id)] }),
      );
    },
  });
}
