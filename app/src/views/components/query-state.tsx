import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { useOnline } from '~/hooks/use-online';
import { statusOf } from '~/lib/api/error';
import { formatMoment } from '~/lib/format';
import { Banner } from './banner';
import { ErrorState } from './error-state';
import { NotFoundState } from './not-found-state';
import { ListSkeleton } from './skeleton';

/** The part of a query's result, plain or infinite, that says what to show. */
export interface Read<Data> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  /** The data answers the question before this one. */
  isPlaceholderData?: boolean;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Read<Data>;
  skeleton?: ReactNode;
  /** Shown for a 404. */
  notFound?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The last list stays for this long, so that a quick reply replaces it with no flicker. */
const LAST_LIST_MS = 600;

/** A read in each of its states: loading, not found, failed, a saved copy, or fresh. */
export function QueryState<Data>(props: Props<Data>): ReactNode {
  const { query, skeleton = <ListSkeleton />, notFound = <NotFoundState />, children } = props;
  const [hasWaited] = useDebounce(query.isPlaceholderData, LAST_LIST_MS);
  if (statusOf(query.error) === 404) return notFound;
  if (query.data === undefined || (query.isPlaceholderData && hasWaited)) {
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
  }
  return (
    <>
      <SavedCopyBanner query={query} />
      {children(query.data)}
    </>
  );
}

/** Says that what is shown may be old, and how old. Nothing while it is fresh. */
export function SavedCopyBanner({
  query,
  evenWithNoCopy,
}: {
  query: Read<unknown>;
  /** For a screen that has no error state of its own. */
  evenWithNoCopy?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  if ((online && !query.error) || !(query.dataUpdatedAt || evenWithNoCopy)) return null;

  const cause = t(online ? 'common.savedCopy.failed' : 'common.savedCopy.offline');
  const age = t('common.savedCopy.lastUpdated', { time: formatMoment(query.dataUpdatedAt) });
  return (
    <Banner
      icon="cloud-offline-outline"
      message={query.dataUpdatedAt ? `${cause} ${age}` : cause}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
