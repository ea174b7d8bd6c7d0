import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type RankingFilter, useRanking } from '~/hooks/use-ranking';
import type { ScreenProps } from '~/lib/nav/routes';
import { Chip } from '~/views/components/chip';
import { NotListed } from './not-listed';
import { RankingFilters } from './ranking-filters';
import { RankingList } from './ranking-list';

export function RankingScreen({ route, navigation }: ScreenProps<'Ranking'>): ReactElement {
  const { t } = useTranslation();
  const { region, classCode, driverId } = route.params ?? {};
  const ranking = useRanking({ region, classCode }, driverId);
  const show = (filter: RankingFilter): void =>
    navigation.setParams({ region: filter.region, classCode: filter.classCode });

  return (
    <>
      <RankingFilters filter={{ region, classCode }} onChange={show} total={ranking.data?.total}>
        {ranking.hasPreviousPage && (
          <Chip
            role="button"
            label={t('drivers.ranking.toTop')}
            onPress={() => navigation.setParams({ driverId: undefined })}
          />
        )}
      </RankingFilters>
      {!!driverId && ranking.data && (
        <NotListed driverId={driverId} listed={ranking.data.drivers} />
      )}
      <RankingList
        key={[region, classCode, driverId].join()}
        ranking={ranking}
        driverId={driverId}
        onShowAll={region || classCode ? () => show({}) : undefined}
      />
    </>
  );
}
