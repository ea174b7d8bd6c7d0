import { DRIVES_TO_SETTLE } from '@autocross/rules/pace';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDriverProfile } from '~/hooks/use-driver-profile';
import type { Measure } from '~/lib/api/drivers';
import type { Profile } from '~/lib/api/profiles';
import { formatPace, formatPlusMinus, zeroText } from '~/lib/pace-text';
import { Card } from '~/views/components/card';
import { Text } from '~/views/components/text';

/** What there is to say of the figure that was tapped, above how such figures work. */
export function DriverCard(props: { driverId: string; about: Measure }): ReactElement | null {
  const driver = useDriverProfile(props.driverId).data;
  if (!driver) return null;
  return props.about === 'pace' ? <OwnPace driver={driver} /> : <OwnRating driver={driver} />;
}

function OwnRating({
  driver: { name, ratingProvisional },
}: {
  driver: Profile;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!ratingProvisional) return null;
  return (
    <Card title={t('howRatingsWork.provisional.title', { name })} padded>
      <Text>{t(`howRatingsWork.provisional.${ratingProvisional}`)}</Text>
      <Text>{t('howRatingsWork.provisional.rank')}</Text>
    </Card>
  );
}

function OwnPace({ driver: { name, pace, paceRecord } }: { driver: Profile }): ReactElement {
  const { t } = useTranslation();
  const title = t('howRatingsWork.own.title', { name });
  if (!pace || !paceRecord) {
    return (
      <Card title={title} padded>
        <Text>{t('howRatingsWork.own.none')}</Text>
      </Card>
    );
  }
  const why = paceRecord.drives < DRIVES_TO_SETTLE ? 'few' : 'wide';
  return (
    <Card title={title} padded>
      <Text>
        {t('howRatingsWork.own.figure', {
          pace: formatPace(pace.percent),
          plusMinus: formatPlusMinus(pace.plusMinus),
          count: paceRecord.drives,
        })}{' '}
        {zeroText(t, paceRecord.scale)}
      </Text>
      {pace.provisional && <Text>{t(`howRatingsWork.own.${why}`)}</Text>}
    </Card>
  );
}
