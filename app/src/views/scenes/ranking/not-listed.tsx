import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDriverLink } from '~/hooks/use-driver-link';
import { useDriverProfile } from '~/hooks/use-driver-profile';
import type { RankedDriver } from '~/lib/api/drivers';
import { eventsTowardsRank } from '~/lib/rank-text';
import { Banner } from '~/views/components/banner';

interface Props {
  driverId: string;
  listed: readonly RankedDriver[];
}

/** Says why a ranking did not open at the driver who was asked for. Nothing when it did. */
export function NotListed({ driverId, listed }: Props): ReactElement | null {
  const { t } = useTranslation();
  const linkTo = useDriverLink();
  const lists = (wanted: string): boolean => listed.some(({ id }) => id === wanted);
  const driver = useDriverProfile(lists(driverId) ? null : driverId).data;
  if (!driver || lists(driver.id)) return null;

  const { name, rank, ranks } = driver;
  return (
    <Banner
      icon="information-circle-outline"
      message={
        rank === null
          ? t('drivers.ranking.unranked', { name, why: eventsTowardsRank(t, ranks) })
          : t('drivers.ranking.elsewhere', { name })
      }
      action={{ label: t('drivers.ranking.profile'), onPress: linkTo(driver).onPress }}
    />
  );
}
