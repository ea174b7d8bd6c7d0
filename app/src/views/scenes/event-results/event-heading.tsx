import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '~/hooks/use-theme';
import type { EventSummary } from '~/lib/api/events';
import { whenAndWhere } from '~/lib/event-text';
import { space } from '~/lib/theme';
import { EventStatus } from '~/views/components/event-status';
import { Text } from '~/views/components/text';

/** The name is here, since the header cuts most short. Large text leaves no room for it here. */
export function EventHeading({ event }: { event: EventSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNamed = !useLargeText();
  useLayoutEffect(() => {
    navigation.setOptions({ headerTitle: isNamed ? t('titles.EventResults') : undefined });
  }, [navigation, isNamed, t]);

  return (
    <View style={styles.heading}>
      <View style={styles.facts}>
        {isNamed && (
          <Text heading numberOfLines={3}>
            {event.name}
          </Text>
        )}
        <Text size={14} color="quiet" numberOfLines={2}>
          {whenAndWhere(event)}
        </Text>
      </View>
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
