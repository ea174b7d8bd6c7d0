import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDriverLink } from '~/hooks/use-driver-link';
import { useRanking } from '~/hooks/use-ranking';
import type { EventSummary } from '~/lib/api/events';
import { Card } from '~/views/components/card';
import { LinkRow } from '~/views/components/link-row';
import { EventRow } from '../events/event-row';
import { RankingRow } from '../ranking/ranking-row';

const LATEST_EVENTS = 3;
const TOP_DRIVERS = 5;

/** What is live, and the latest results. A card with no rows is left out. */
export function EventCards({ events }: { events: readonly EventSummary[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [live, latest] = (['live', 'final'] as const).map(wanted =>
    events
      .filter(({ status }) => status === wanted)
      .slice(0, LATEST_EVENTS)
      .map(event => <EventRow key={event.id} event={event} />),
  );
  return (
    <>
      {!!live?.length && (
        <Card title={t('home.guest.live')} testID="home-live">
          {live}
        </Card>
      )}
      {!!latest?.length && (
        <Card title={t('home.guest.latest')} testID="home-events">
          {latest}
          <LinkRow
            label={t('home.guest.allEvents')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Events' })}
          />
        </Card>
      )}
    </>
  );
}

export function TopDriversCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkTo = useDriverLink();
  const drivers = useRanking({}).data?.drivers.slice(0, TOP_DRIVERS) ?? [];
  if (drivers.length === 0) return null;
  return (
    <Card title={t('drivers.ranking.national')} testID="home-ranking">
      {drivers.map(driver => (
        <RankingRow
          key={driver.id}
          driver={driver}
          by="rating"
          tinted={false}
          {...linkTo(driver)}
        />
      ))}
      <LinkRow
        label={t('home.guest.wholeRanking')}
        onPress={() => navigation.navigate('Ranking')}
      />
    </Card>
  );
}
