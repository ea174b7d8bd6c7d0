import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, joinFacts } from '~/lib/format';
import { expectedText } from '~/lib/pace-text';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { Phrases } from '~/views/components/phrases';
import { Row } from '~/views/components/row';
import type { SectionProps } from '../sections';

export function UpcomingCard({ profile: { upcoming } }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!upcoming?.length) return null;
  return (
    <Card title={t('profile.upcoming')} testID="upcoming">
      {upcoming.map(({ eventId, eventName, date, classCode, car, expected }, index) => (
        <Row
          key={index}
          chevron
          left={<Icon name="calendar-outline" />}
          title={eventName}
          subtitle={
            <Phrases
              parts={[
                joinFacts([formatDate(date), classCode]),
                car,
                expected && t('pace.expected.theirs', { places: expectedText(t, expected) }),
              ]}
            />
          }
          onPress={() => navigation.navigate('EventResults', { eventId })}
        />
      ))}
    </Card>
  );
}
