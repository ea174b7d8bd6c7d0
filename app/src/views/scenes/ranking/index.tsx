import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isNarrowed, rankingFilterIn, useRanking } from '~/hooks/use-ranking';
import type { RankingFilter } from '~/lib/api/drivers';
import type { ScreenProps } from '~/lib/nav/routes';
import { Chip } from '~/views/components/chip';
import { NotListed } from './not-listed';
import { RankingFilters } from './ranking-filters';
import { RankingList } from './ranking-list';

export function RankingScreen({ route, navigation }: ScreenProps<'Ranking'>): ReactElement {
  const { t } = useTranslation();
  const driverId = route.params?.driverId;
  const filter = rankingFilterIn(route.params);
  const ranking = useRanking(filter, driverId);
  const show = (next: RankingFilter): void => navigation.setParams(rankingFilterIn(next));

  return (
    <>
      <RankingFilters filter={filter} onChange={show} ranking={ranking.data}>
        {ranking.hasPreviousPage && (
          <Chip
            role="button"
            label={t('drivers.ranking.toTop')}
            onPress={() => navigation.setParams({ driverId: undefined })}
          />
        )}
      </RankingFilters>
      {!!driverId && ranking.data && <NotListed driverId={driverId} ranking={ranking.data} />}
      <RankingList
        key={JSON.stringify([filter, driverId])}
        ranking={ranking}
        driverId={driverId}
        onShowAll={isNarrowed(filter) ? () => show({}) : undefined}
      />
    </>
  );
}
