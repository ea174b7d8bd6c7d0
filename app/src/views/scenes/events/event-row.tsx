import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { prefetchEvent } from '~/hooks/use-events';
import { useLargeText } from '~/hooks/use-theme';
import type { EventSummary } from '~/lib/api/events';
import { entrantsText, whenAndWhere } from '~/lib/event-text';
import { EventStatus } from '~/views/components/event-status';
import { Row } from '~/views/components/row';
import { Text } from '~/views/components/text';

export function EventRow({ event }: { event: EventSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Alone beside the name, the count takes two lines, to leave the name room on a narrow screen.
  const entrants = entrantsText(t, event.entrantCount);
  const isLarge = useLargeText();
  return (
    <Row
      title={event.name}
      subtitle={whenAndWhere(event)}
      value={<EventStatus status={event.status} />}
      subvalue={
        <Text size={12} color="quiet" align="right">
          {isLarge || event.status !== 'final' ? entrants : entrants.replace(' ', '\n')}
        </Text>
      }
      onPressIn={() => prefetchEvent(event.id)}
      onPress={() => navigation.navigate('EventResults', { eventId: event.id })}
    />
  );
}
