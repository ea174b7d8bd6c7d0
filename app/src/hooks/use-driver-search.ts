import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { client } from '~/lib/api/client';
import type { FoundDriver } from '~/lib/api/drivers';
import { statusOf } from '~/lib/api/error';
import { seenDrivers } from '~/lib/seen-drivers';
import { useRecentDrivers } from '~/store/recent-drivers';
import type { Read } from '~/views/components/query-state';
import { useOnline } from './use-online';

const DEBOUNCE_MS = 150;

export interface Matches {
  /** The words that these answer, which can be behind the typing. */
  words: string;
  items: FoundDriver[];
  more: boolean;
  /** Clubs of that name, with how many regulars each has. */
  clubs?: { value: string; count: number }[];
}

export interface DriverSearch {
  /** Holds the last list until the next arrives. */
  read: Read<Matches>;
  /** Set while the server cannot be asked: the matches among the drivers this phone has seen. */
  onPhone: { matches: Matches; among: number } | null;
}

/** Each query has its own cache entry, so a late reply can never replace a newer one. */
export function useDriverSearch(typedWords: string): DriverSearch {
  const [words] = useDebounce(typedWords, DEBOUNCE_MS);
  const read = useQuery({
    queryKey: ['get', '/drivers', words],
    queryFn: async ({ signal }): Promise<Matches> => {
      const { data } = await client.GET('/drivers', { params: { query: { q: words } }, signal });
      return { ...data!, words };
    },
    placeholderData: keepPreviousData,
    // A kept reply shows at once, and is checked: the driver may have been imported since.
    staleTime: 0,
  });

  const online = useOnline();
  const cutOff = read.data?.words !== words && (!online || statusOf(read.error) === 0);
  const cache = useQueryClient();
  const recent = useRecentDrivers();
  const seen = useMemo(() => (cutOff ? seenDrivers(cache, recent) : null), [cutOff, cache, recent]);
  const onPhone = useMemo(
    () => seen && { matches: { ...seen.search(words), words }, among: seen.count },
    [seen, words],
  );
  return { read, onPhone };
}
