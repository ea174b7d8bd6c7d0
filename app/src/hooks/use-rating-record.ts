import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '~/lib/api/client';
import type { paths } from '~/lib/api/schema';

export type RatingRecord =
  paths['/ratings/record']['get']['responses'][200]['content']['application/json'];

export function useRatingRecord(): UseQueryResult<RatingRecord, unknown> {
  return api.useQuery('get', '/ratings/record');
}
