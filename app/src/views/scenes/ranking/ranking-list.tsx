import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDriverLink } from '~/hooks/use-driver-link';
import { useLikelyProfile } from '~/hooks/use-driver-profile';
import type { Ranking } from '~/hooks/use-ranking';
import { useRivalIds } from '~/hooks/use-rivals';
import { useLargeText } from '~/hooks/use-theme';
import { useUser } from '~/store/session';
import { EmptyState } from '~/views/components/empty-state';
import { ErrorState } from '~/views/components/error-state';
import { PinningList } from '~/views/components/pinning-list';
import { SavedCopyBanner } from '~/views/components/query-state';
import { ListSkeleton } from '~/views/components/skeleton';
import { RankingRow } from './ranking-row';

/** A list that opens at a driver shows this many of those just ahead, if they fit. */
const ROWS_ABOVE = 3;

interface Props {
  ranking: UseInfiniteQueryResult<Ranking>;
  /** The driver to open at, and to tint. */
  driverId?: string;
  /** Over the rows, even while they load. The first scrolls away, and the second stays. */
  above?: ReactElement;
  bar?: ReactElement;
  /** Given while a filter is on. */
  onShowAll?: () => void;
}

export function RankingList({ ranking, driverId, onShowAll, ...header }: Props): ReactElement {
  const linkTo = useDriverLink();
  useLikelyProfile(driverId);
  const myId = useUser()?.driverId;
  const rivalIds = useRivalIds();
  const drivers = ranking.data?.drivers ?? [];
  const rowsAbove = useLargeText() ? 0 : ROWS_ABOVE;
  const opensAt = drivers.findIndex(({ id }) => id === driverId) - rowsAbove;

  // A list tells of its edge only once. Asking during another request just waits for that one.
  async function extend(fetchPage: typeof ranking.fetchNextPage): Promise<void> {
    const { data, isError } = await fetchPage({ cancelRefetch: false });
    if (!isError && data?.drivers.length === drivers.length)
      await fetchPage({ cancelRefetch: false });
  }
  const later = (): void => void extend(ranking.fetchNextPage);
  const earlier = (): void => void extend(ranking.fetchPreviousPage);

  return (
    <>
      <SavedCopyBanner query={ranking} />
      <PinningList
        // A list reads its starting row once, so it starts again when that row is first known.
        key={driverId && `${drivers.length > 0}`}
        testID="ranking"
        data={drivers}
        keyExtractor={driver => driver.id}
        initialScrollIndex={opensAt > 0 ? opensAt : undefined}
        maintainVisibleContentPosition={{ disabled: !driverId }}
        onRefresh={ranking.refetch}
        onStartReached={ranking.hasPreviousPage ? earlier : undefined}
        onStartReachedThreshold={1}
        onEndReached={ranking.hasNextPage ? later : undefined}
        onEndReachedThreshold={1.5}
        {...header}
        ListEmptyComponent={<NoRows ranking={ranking} onShowAll={onShowAll} />}
        ListFooterComponent={<MoreRows ranking={ranking} onRetry={later} />}
        renderItem={({ item }) => (
          <RankingRow
            driver={item}
            by={ranking.data?.by}
            tinted={driverId ? item.id === driverId : item.id === myId || rivalIds.has(item.id)}
            {...linkTo(item)}
          />
        )}
      />
    </>
  );
}

function NoRows({ ranking, onShowAll }: Pick<Props, 'ranking' | 'onShowAll'>): ReactElement {
  const { t } = useTranslation();
  if (!ranking.data) {
    if (!ranking.error) return <ListSkeleton badge />;
    return <ErrorState error={ranking.error} onRetry={ranking.refetch} />;
  }
  return (
    <EmptyState
      icon="podium-outline"
      title={t(onShowAll ? 'drivers.ranking.emptyFiltered' : 'drivers.ranking.empty')}
      message={t(ranking.data.by === 'pace' ? 'drivers.ranking.paceRule' : 'drivers.ranking.rule')}
      action={onShowAll && { label: t('drivers.ranking.showAll'), onPress: onShowAll }}
    />
  );
}

function MoreRows(props: Pick<Props, 'ranking'> & { onRetry: () => void }): ReactElement | null {
  const { hasNextPage, isFetching, error } = props.ranking;
  if (!hasNextPage) return null;
  if (error && !isFetching) return <ErrorState error={error} onRetry={props.onRetry} />;
  return <ListSkeleton rows={2} badge />;
}
