import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import type { Comparison } from '~/lib/api/profiles';
import { space } from '~/lib/theme';
import { Card } from '~/views/components/card';
import { LINE_COLORS } from '~/views/components/rating-chart/lines';
import { Text } from '~/views/components/text';

/** Anyone can break a car, so nobody is ever shown as certain. */
const LEAST_PERCENT = 1;

export function ChanceCard({ comparison }: { comparison: Comparison }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { first, second, chance } = comparison;
  if (chance == null) {
    return (
      <Card title={t('pace.chance.title')} padded>
        <Text size={14} color="quiet">
          {t(first.pace && second.pace ? 'pace.chance.unlinked' : 'pace.chance.noPace')}
        </Text>
      </Card>
    );
  }

  const ours = Math.min(100 - LEAST_PERCENT, Math.max(LEAST_PERCENT, Math.round(chance * 100)));
  const percents = [ours, 100 - ours] as const;
  const figure = (side: 0 | 1): ReactElement => (
    <Text size={28} bold color={LINE_COLORS[side]}>
      {percents[side]}%
    </Text>
  );
  const spoken = t('pace.chance.spoken', {
    first: first.name,
    second: second.name,
    firstChance: `${percents[0]}%`,
    secondChance: `${percents[1]}%`,
  });
  const isRough = first.pace?.provisional || second.pace?.provisional;

  return (
    <Card title={t('pace.chance.title')} padded testID="chance">
      <View accessible role="img" aria-label={spoken}>
        <View style={styles.figures}>
          {figure(0)}
          {figure(1)}
        </View>
        <View style={styles.bar}>
          {LINE_COLORS.map((color, side) => (
            <View key={color} style={{ flex: percents[side], backgroundColor: colors[color] }} />
          ))}
        </View>
      </View>
      <Text size={12} color="quiet">
        {t(isRough ? 'pace.chance.provisional' : 'pace.chance.note')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
  bar: { flexDirection: 'row', height: 8, gap: 2, borderRadius: space.xs, overflow: 'hidden' },
});
