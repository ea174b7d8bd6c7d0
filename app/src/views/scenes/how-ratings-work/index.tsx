import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRatingRecord } from '~/hooks/use-rating-record';
import type { ScreenProps } from '~/lib/nav/routes';
import { Card } from '~/views/components/card';
import { Page } from '~/views/components/page';
import { Text } from '~/views/components/text';
import { DriverCard } from './driver-card';
import { RecordCard } from './record-card';

export function HowRatingsWorkScreen({ route }: ScreenProps<'HowRatingsWork'>): ReactElement {
  const { t } = useTranslation();
  const record = useRatingRecord();
  const { driverId, about = 'rating' } = route.params ?? {};
  const topic = (name: 'rating' | 'pace' | 'counts' | 'rank'): ReactElement => (
    <Card title={t(`howRatingsWork.${name}.title`)} padded>
      <Text>{t(`howRatingsWork.${name}.first`)}</Text>
      <Text>{t(`howRatingsWork.${name}.second`)}</Text>
    </Card>
  );

  return (
    <Page onRefresh={record.refetch}>
      {!!driverId && <DriverCard driverId={driverId} about={about} />}
      {about === 'pace' && topic('pace')}
      {topic('rating')}
      {topic('rank')}
      {about !== 'pace' && topic('pace')}
      <RecordCard />
      {topic('counts')}
    </Page>
  );
}
