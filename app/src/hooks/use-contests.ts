import {
  type QueryKey,
  useMutation,
  useMutationState,
  type UseQueryResult,
} from '@tanstack/react-query';
import { parseISO } from 'date-fns/parseISO';
import { api, client } from '~/lib/api/client';
import type { ClassPick, Contest, ContestSummary } from '~/lib/api/contests';
import { statusOf } from '~/lib/api/error';
import { queryClient } from '~/lib/query/query-client';
import type { Read } from '~/views/components/query-state';

const SHORTEST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60 * 60_000;

const keyOf = (id: string): QueryKey =>
  api.queryOptions('get', '/contests/{id}', { params: { path: { id } } }).queryKey;

/**
 * When to ask again, so that a lock shows by itself. Only the server's clock decides it: a phone
 * whose own is ahead keeps its picker, and asks at doubling intervals.
 */
function untilLock(contests: readonly ContestSummary[]): number | false {
  const waits = contests
    .filter(({ status }) => status === 'open')
    .map(({ lockAt }) => Math.abs(parseISO(lockAt).getTime() - Date.now()));
  return waits.length > 0 && Math.max(SHORTEST_WAIT_MS, Math.min(...waits, LONGEST_WAIT_MS));
}

/** A copy from before a contest's lock time cannot know that it has passed. */
function asOfNow(contest: ContestSummary, copiedAt: number): ContestSummary {
  const lockAt = parseISO(contest.lockAt).getTime();
  const hasLocked = contest.status === 'open' && copiedAt < lockAt && lockAt <= Date.now();
  return hasLocked ? { ...contest, status: 'locked' } : contest;
}

export function useContests(): Read<{ items: ContestSummary[] }> {
  const query = api.useQuery('get', '/contests', undefined, {
    refetchInterval: ({ state }) => untilLock(state.data?.items ?? []),
  });
  const { data, dataUpdatedAt } = query;
  return {
    ...query,
    data: data && { items: data.items.map(each => asOfNow(each, dataUpdatedAt)) },
  };
}

export function useContest(id: string): UseQueryResult<Contest, unknown> {
  return api.useQuery(
    'get',
    '/contests/{id}',
    { params: { path: { id } } },
    { refetchInterval: ({ state }) => untilLock(state.data ? [state.data] : []) },
  );
}

/** The last change that the user made in a class. */
export interface PickAttempt {
  pick: ClassPick;
  saving: boolean;
  error: unknown;
}

async function amend(id: string, change: (contest: Contest) => Partial<Contest>): Promise<void> {
  const queryKey = keyOf(id);
  // A read that began before the change would undo it.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Contest>(
    queryKey,
    contest => contest && { ...contest, ...change(contest) },
  );
}

/** The contest itself holds only what the server has confirmed, so a failed pick reverts. */
export function usePicking(id: string): {
  save: (pick: ClassPick) => void;
  attempts: ReadonlyMap<string, PickAttempt>;
} {
  const mutationKey = ['pick', id];
  const { mutate } = useMutation({
    mutationKey,
    // One at a time, so that the last tap wins.
    scope: { id: 'picks' },
    async mutationFn(pick: ClassPick) {
      const { classCode, driverId } = pick;
      await client.PUT('/contests/{id}/picks/{classCode}', {
        params: { path: { id, classCode } },
        body: { driverId },
      });
      await amend(id, ({ picks }) => ({
        picks: [...picks.filter(other => other.classCode !== classCode), pick],
      }));
    },
    async onError(error) {
      if (statusOf(error) === 423) await amend(id, () => ({ status: 'locked' }));
      void queryClient.invalidateQueries({ queryKey: keyOf(id) });
      void queryClient.invalidateQueries({ queryKey: ['get', '/contests'] });
    },
  });
  const made = useMutationState<PickAttempt>({
    filters: { mutationKey },
    select: ({ state }) => ({
      pick: state.variables as ClassPick,
      saving: state.status === 'pending',
      error: state.error,
    }),
  });
  return { save: mutate, attempts: new Map(made.map(each => [each.pick.classCode, each])) };
}
