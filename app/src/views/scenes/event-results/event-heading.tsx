import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventSummary } from '~/lib/api/events';
import { whenAndWhere } from '~/lib/event-text';
import { space } from '~/lib/theme';
import { EventStatus } from '~/views/components/event-status';
import { Text } from '~/views/components/text';

export function EventHeading({ event }: { event: EventSummary }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text size={14} color="quiet" numberOfLines={2} style={styles.facts}>
        {whenAndWhere(event)}
      </Text>
      <EventStatus status={event.status} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
  facts: { flex: 1 },
});
