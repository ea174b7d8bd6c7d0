import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '~/lib/api/client';
import type { ResultDetail } from '~/lib/api/profiles';

export function useResult(id: string): UseQueryResult<ResultDetail, unknown> {
  return api.useQuery('get', '/results/{id}', { params: { path: { id } } });
}
