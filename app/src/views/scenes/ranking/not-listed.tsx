import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDriverLink } from '~/hooks/use-driver-link';
import { useDriverProfile } from '~/hooks/use-driver-profile';
import type { Ranking } from '~/hooks/use-ranking';
import { eventsTowardsRank } from '~/lib/rank-text';
import { Banner } from '~/views/components/banner';

interface Props {
  driverId: string;
  ranking: Ranking;
}

/** Says why a ranking did not open at the driver who was asked for. Nothing when it did. */
export function NotListed({ driverId, ranking }: Props): ReactElement | null {
  const { t } = useTranslation();
  const linkTo = useDriverLink();
  const lists = (wanted: string): boolean => ranking.drivers.some(({ id }) => id === wanted);
  const driver = useDriverProfile(lists(driverId) ? null : driverId).data;
  if (!driver || lists(driver.id)) return null;

  const { name, rank, ranks } = driver;
  const isUnsettled = ranking.by === 'pace' && (driver.pace?.provisional ?? true);
  return (
    <Banner
      icon="information-circle-outline"
      message={
        rank === null
          ? t('drivers.ranking.unranked', { name, why: eventsTowardsRank(t, ranks) })
          : t(isUnsettled ? 'drivers.ranking.unsettled' : 'drivers.ranking.elsewhere', { name })
      }
      action={{ label: t('drivers.ranking.profile'), onPress: linkTo(driver).onPress }}
    />
  );
}
