import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { formatPace } from '~/lib/pace-text';
import { space } from '~/lib/theme';
import { Row } from '~/views/components/row';
import { Text } from '~/views/components/text';
import type { SectionProps } from '../sections';
import { FoldingCard } from './folding-card';

export function PaceCard({ profile, showResults }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const rows = profile.seasons.flatMap(({ season, pace, paxPercentile }) =>
    pace == null || paxPercentile === null ? (
      []
    ) : (
      <Row
        key={season}
        chevron
        onPress={() => showResults({ season })}
        title={
          <View style={styles.line}>
            <Text bold>{season}</Text>
            <Text bold color="accent">
              {formatPace(pace)}
            </Text>
          </View>
        }
        subtitle={
          <>
            <View style={[styles.track, { backgroundColor: colors.hairline }]}>
              <View style={{ flex: paxPercentile, backgroundColor: colors.accent }} />
              <View style={{ flex: 1 - paxPercentile }} />
            </View>
            <Text size={14} color="quiet">
              {/* Rounded down, so that 100% is only for those who top the field. */}
              {t('profile.form.aheadOf', { percent: Math.floor(paxPercentile * 100 + 1e-9) })}
            </Text>
          </>
        }
      />
    ),
  );
  return (
    <FoldingCard title={t('profile.form.pace')} note={t('profile.form.paceNote')} rows={rows} />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  track: {
    flexDirection: 'row',
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    marginVertical: space.xs,
  },
});
