import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isNarrowed, useRanking } from '~/hooks/use-ranking';
import type { DriverSummary, RankingFilter } from '~/lib/api/drivers';
import { useUser } from '~/store/session';
import { Chip } from '~/views/components/chip';
import type { PressHandlers } from '~/views/components/row';
import { RankingFilters } from '../ranking/ranking-filters';
import { RankingList } from '../ranking/ranking-list';
import { RecentDrivers } from './recent-drivers';

interface Props {
  filter: RankingFilter;
  onFilter: (filter: RankingFilter) => void;
  pressOf: (driver: DriverSummary) => PressHandlers;
}

/** What the tab shows before anything is typed. */
export function Browse({ filter, onFilter, pressOf }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const driverId = useUser()?.driverId;
  const ranking = useRanking(filter);

  return (
    <RankingList
      key={JSON.stringify(filter)}
      ranking={ranking}
      onShowAll={isNarrowed(filter) ? () => onFilter({}) : undefined}
      above={<RecentDrivers pressOf={pressOf} />}
      bar={
        <RankingFilters filter={filter} onChange={onFilter} ranking={ranking.data}>
          {!!driverId && (
            <Chip
              role="button"
              label={t('drivers.ranking.findMe')}
              onPress={() =>
                navigation.navigate('Ranking', { by: filter.by, club: filter.club, driverId })
              }
            />
          )}
        </RankingFilters>
      }
    />
  );
}
