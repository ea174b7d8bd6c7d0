import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useLargeText, useTheme } from '~/hooks/use-theme';
import type { Meeting } from '~/lib/api/profiles';
import { formatDate, formatOrdinal } from '~/lib/format';
import { space, TARGET } from '~/lib/theme';
import { PositionBadge } from '~/views/components/position-badge';
import { Text } from '~/views/components/text';

interface Props {
  meeting: Meeting;
  names: [string, string];
  onOpen: (resultId: string) => void;
}

/** An event between the two overall PAX positions. The better one is filled in. */
export function MeetingRow({ meeting, names, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLarge = useLargeText();
  const navigation = useNavigation();
  const { eventId, eventName, date, first, second } = meeting;

  const [left, right] = [first, second].map((finish, side) => {
    const { overallPosition: place, classCode, resultId, status } = finish;
    const other = (side === 0 ? second : first).overallPosition;
    const whyNone =
      status === 'finished' ? t('compare.noPosition') : t(`result.runStatus.${status}`);
    const told = place === null ? whyNone : formatOrdinal(place);
    return (
      <Pressable
        key={side}
        role="button"
        aria-label={`${names[side]}, ${eventName}: ${told}, ${classCode}`}
        onPress={() => onOpen(resultId)}
        style={({ pressed }) => [styles.finish, pressed && { backgroundColor: colors.pressed }]}
      >
        {place === null ? (
          <Text size={14} bold color={status === 'finished' ? 'quiet' : 'fall'}>
            {whyNone}
          </Text>
        ) : (
          <PositionBadge position={place} muted={other === null || place > other} />
        )}
        <Text size={12} color="quiet">
          {classCode}
        </Text>
      </Pressable>
    );
  });
  const event = (
    <Pressable
      role="button"
      onPress={() =>
        navigation.dispatch(
          StackActions.push('EventResults', { eventId, classCode: first.classCode }),
        )
      }
      style={({ pressed }) => [
        isLarge ? styles.eventAbove : styles.event,
        pressed && { backgroundColor: colors.pressed },
      ]}
    >
      <Text size={14} color="link" align="center">
        {eventName}
      </Text>
      <Text size={12} color="quiet" align="center">
        {formatDate(date)}
      </Text>
    </Pressable>
  );

  const look = { backgroundColor: colors.surface, borderColor: colors.hairline };
  return (
    <View testID="meeting" style={[styles.row, look]}>
      {isLarge && event}
      <View style={styles.line}>
        {left}
        {!isLarge && event}
        {right}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: StyleSheet.hairlineWidth },
  line: { flexDirection: 'row', justifyContent: 'space-around' },
  finish: {
    minWidth: TARGET + space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
  },
  event: { flex: 1, justifyContent: 'center', paddingVertical: space.sm },
  eventAbove: { minHeight: TARGET, paddingTop: space.sm, paddingHorizontal: space.lg },
});
