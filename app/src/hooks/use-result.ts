import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '~/lib/api/client';
import type { ResultDetail } from '~/lib/api/profiles';

export function useResult(id: string): UseQueryResult<ResultDetail, unknown> {
  // Never fresh: a live class reorders, and then the ID is another entrant's.
  return api.useQuery('get', '/results/{id}', { params: { path: { id } } }, { staleTime: 0 });
}
