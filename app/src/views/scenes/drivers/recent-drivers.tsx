import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import type { DriverSummary } from '~/lib/api/drivers';
import { joinFacts } from '~/lib/format';
import { RADIUS, space, TARGET } from '~/lib/theme';
import { forgetRecentDrivers, useRecentDrivers } from '~/store/recent-drivers';
import { Button } from '~/views/components/button';
import { ChipBar } from '~/views/components/chip';
import type { PressHandlers } from '~/views/components/row';
import { Text } from '~/views/components/text';

/** One line of cards, so that the ranking still starts on the first screen. */
export function RecentDrivers(props: {
  pressOf: (driver: DriverSummary) => PressHandlers;
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const drivers = useRecentDrivers();
  if (drivers.length === 0) return null;

  return (
    <View testID="recent-drivers">
      <View style={styles.heading}>
        <Text heading size={14} style={styles.title}>
          {t('drivers.recent.title')}
        </Text>
        <Button
          variant="link"
          label={t('common.clear')}
          spokenLabel={t('drivers.recent.clear')}
          onPress={forgetRecentDrivers}
        />
      </View>
      <ChipBar>
        {drivers.map(driver => (
          <Pressable
            key={driver.id}
            role="button"
            {...props.pressOf(driver)}
            style={({ pressed }) => [
              styles.card,
              { backgroundColor: colors[pressed ? 'pressed' : 'surface'] },
              { borderColor: colors.hairline },
            ]}
          >
            <Text size={14} bold numberOfLines={1}>
              {driver.name}
            </Text>
            <Text size={12} color="quiet" numberOfLines={1}>
              {joinFacts([driver.usualClass, driver.region])}
            </Text>
          </Pressable>
        ))}
      </ChipBar>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    marginBottom: -space.xs,
  },
  title: { flex: 1 },
  card: {
    minHeight: TARGET,
    maxWidth: 240,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
});
