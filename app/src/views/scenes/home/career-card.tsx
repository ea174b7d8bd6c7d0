import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '~/lib/api/profiles';
import { formatCount, formatPercent } from '~/lib/format';
import { Card } from '~/views/components/card';
import { FactRow } from '~/views/components/fact-row';

export function CareerCard({ driver }: { driver: Profile }): ReactElement {
  const { t } = useTranslation();
  const { events, classWins, winRate, trophies } = driver;
  return (
    <Card title={t('home.career')} testID="home-career">
      <FactRow icon="calendar-outline" label={t('home.events')} value={formatCount(events)} />
      <FactRow icon="flag-outline" label={t('home.classWins')} value={formatCount(classWins)} />
      <FactRow icon="pie-chart-outline" label={t('home.winRate')} value={formatPercent(winRate)} />
      <FactRow icon="trophy-outline" label={t('home.trophies')} value={formatCount(trophies)} />
    </Card>
  );
}
