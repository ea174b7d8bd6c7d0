import type { DehydratedState } from '@tanstack/react-query';

type SavedQuery = DehydratedState['queries'][number];

/**
 * Android reads no stored value over 2 MB and keeps 6 MB in all, which the notebook shares. A
 * character takes three bytes at most.
 */
export const CACHE_CHARACTERS = 600_000;
const PAGES_KEPT = 2;

const lengths = new WeakMap<object, number>();

type Key = [string, string?, Init?];
type Init = { params?: { path?: { id?: string } }; paged?: { q?: string } };

const [ALWAYS, OPENED, TYPED] = [0, 1, 2];

function tierOf({ queryKey }: SavedQuery, ownDriverId: string | null | undefined): number {
  const [, path = '', init = {}] = queryKey as Key;
  if (path === '/drivers' || init.paged?.q) return TYPED;
  const isOwnProfile = path === '/drivers/{id}' && init.params?.path?.id === ownDriverId;
  const isWholeRanking = path === '/rankings' && !Object.values(init).some(Boolean);
  return isOwnProfile || isWholeRanking || /^\/(me|server|revision)(\/|$)/.test(path)
    ? ALWAYS
    : OPENED;
}

/**
 * The queries worth storing, for as long as there is room: Home and the national ranking, then what
 * was opened, then what was typed, each newest first.
 */
export function chooseSavedCopies(
  queries: SavedQuery[],
  ownDriverId?: string | null,
): SavedQuery[] {
  const ranked = [...queries].sort(
    (a, b) =>
      tierOf(a, ownDriverId) - tierOf(b, ownDriverId) ||
      b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const kept: SavedQuery[] = [];
  let room = CACHE_CHARACTERS;
  for (const query of ranked) {
    const copy = savedCopy(query);
    const length = lengths.get(query.state) ?? JSON.stringify(copy).length + 1;
    lengths.set(query.state, length);
    if (length > room) continue;
    room -= length;
    kept.push(copy);
  }
  return kept;
}

/** The last good reply, without any failure since, and marked to be asked for again. */
function savedCopy({ state, ...rest }: SavedQuery): SavedQuery {
  return {
    ...rest,
    state: {
      ...state,
      data: firstPages(state.data),
      status: 'success',
      fetchStatus: 'idle',
      isInvalidated: true,
      error: null,
      fetchMeta: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
    },
  };
}

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) };
}
