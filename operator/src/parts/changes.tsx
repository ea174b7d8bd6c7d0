import { joinFacts } from '@autocross/rules/words';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { client } from '../api/client';
import { moment } from '../lib/words';
import { LoadedList } from './loaded';
import { Table } from './table';

const PAGE = 30;

/** Who changed what, of one event or of all. */
export function Changes({
  eventId,
  operatorId,
}: {
  eventId?: string;
  operatorId?: string;
}): ReactNode {
  const query = useInfiniteQuery({
    queryKey: ['changes', eventId, operatorId],
    queryFn: async ({ pageParam: before }) => {
      const params = { query: { eventId, operatorId, before, limit: PAGE } };
      return (await client.GET('/operator/changes', { params })).data!.items;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page[PAGE - 1]?.id,
    select: ({ pages }) => ({ items: pages.flat() }),
  });
  return (
    <>
      <LoadedList query={query} empty="No change is on record.">
        {changes => (
          <Table
            label="Changes"
            rows={changes}
            columns={[
              { title: 'When', kind: 'unbroken', cell: ({ madeAt }) => moment(madeAt) },
              { title: 'Who', cell: ({ by }) => joinFacts([by.name, by.club]) },
              {
                title: 'What',
                cell: ({ summary, times }) => joinFacts([summary, times > 1 && `${times} times`]),
              },
              !eventId && {
                title: 'Event',
                cell: ({ eventId: id, eventName }) =>
                  id && <Link href={`/events/${id}`}>{eventName}</Link>,
              },
            ]}
          />
        )}
      </LoadedList>
      {query.hasNextPage && (
        <div className="row">
          <button
            type="button"
            aria-disabled={query.isFetching}
            onClick={() => query.fetchNextPage()}
          >
            Show earlier changes
          </button>
        </div>
      )}
    </>
  );
}
