import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Refusal } from '../api/client';
import { Failure } from './notice';

interface Props<Data> {
  query: UseQueryResult<Data, { message: string }>;
  children: (data: Data) => ReactNode;
}

/** A query's loading and error states. What was loaded stays in view while the server is away. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const { data, error, isFetching, refetch } = query;
  const isRefused = error instanceof Refusal && [400, 403, 404].includes(error.status);
  if (isRefused) return <Failure>{error.message}</Failure>;
  return (
    <>
      {error && (
        <div className="row">
          <Failure>{error.message}</Failure>
          <button type="button" aria-disabled={isFetching} onClick={() => refetch()}>
            Try again
          </button>
        </div>
      )}
      {data === undefined ? !error && <p className="loading">Loading…</p> : children(data)}
    </>
  );
}

export function LoadedList<Item>({
  query,
  empty,
  children,
}: {
  query: Props<{ items: Item[] }>['query'];
  empty: ReactNode;
  children: (items: Item[]) => ReactNode;
}): ReactNode {
  return (
    <Loaded query={query}>
      {({ items }) => (items.length ? children(items) : <p className="empty">{empty}</p>)}
    </Loaded>
  );
}
