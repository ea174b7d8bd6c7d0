import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useDriverLink } from '~/hooks/use-driver-link';
import { useLargeText, useTheme } from '~/hooks/use-theme';
import type { Comparison } from '~/lib/api/profiles';
import { joinFacts, timesScored } from '~/lib/format';
import { space, TARGET } from '~/lib/theme';
import { Text } from '~/views/components/text';

/** The two names, and how often each has finished ahead. */
export function Scoreboard({ comparison }: { comparison: Comparison }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const linkTo = useDriverLink();
  const isLarge = useLargeText();
  const { first, second, overall, meetings } = comparison;
  const isScored = timesScored(overall) > 0;
  const sides = [
    { driver: first, score: overall.ahead },
    { driver: second, score: overall.behind },
  ];

  return (
    <View testID="scoreboard" style={[styles.board, { backgroundColor: colors.brand }]}>
      <View style={[styles.sides, !isLarge && styles.across]}>
        {sides.map(({ driver, score }) => (
          <Pressable
            key={driver.id}
            role="button"
            {...linkTo(driver)}
            style={({ pressed }) => [
              styles.side,
              !isLarge && styles.half,
              pressed && styles.pressed,
            ]}
          >
            <View>
              <Text size={20} bold color="onBrand" align="center">
                {driver.name}
              </Text>
              <Text size={12} color="onBrand" align="center">
                {joinFacts([driver.region, driver.usualClass])}
              </Text>
            </View>
            {isScored && (
              <Text size={isLarge ? 28 : 40} bold color="onBrand" align="center">
                {score}
              </Text>
            )}
          </Pressable>
        ))}
      </View>
      <Text size={14} color="onBrand" align="center">
        {isScored
          ? joinFacts([
              t('compare.timesAhead'),
              overall.tied > 0 && t('compare.tied', { count: overall.tied }),
            ])
          : t(meetings.length > 0 ? 'compare.noPax' : 'compare.neverMet')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { paddingHorizontal: space.md, paddingBottom: space.lg, gap: space.xs },
  sides: { gap: space.md },
  across: { flexDirection: 'row' },
  half: { flex: 1 },
  side: { minHeight: TARGET, justifyContent: 'space-between', gap: space.xs },
  pressed: { opacity: 0.7 },
});
