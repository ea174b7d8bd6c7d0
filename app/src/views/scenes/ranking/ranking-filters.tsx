import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type RankingChoices, type RankingFilter, useRankingChoices } from '~/hooks/use-ranking';
import { useTheme } from '~/hooks/use-theme';
import { formatCount, joinFacts } from '~/lib/format';
import { space } from '~/lib/theme';
import { Button } from '~/views/components/button';
import { ChipBar } from '~/views/components/chip';
import { PickerChip } from '~/views/components/picker-chip';
import type { PickerOption } from '~/views/components/picker-sheet';
import { Text } from '~/views/components/text';

interface Props {
  filter: RankingFilter;
  onChange: (filter: RankingFilter) => void;
  /** How many drivers the list holds, once known. */
  total?: number;
  /** More chips. */
  children?: ReactNode;
}

function optionsOf(choices: RankingChoices['regions']): PickerOption<string>[] {
  return choices.map(({ value, count }) => ({ value, label: value, figure: formatCount(count) }));
}

/** Names a ranking and chooses which one to show. */
export function RankingFilters({ filter, onChange, total, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { regions, classes } = useRankingChoices(filter);
  const chosen = joinFacts([filter.region, filter.classCode]);
  return (
    <>
      <View
        style={[
          styles.heading,
          styles.bar,
          { backgroundColor: colors.ground, borderColor: colors.hairline },
        ]}
      >
        <View style={styles.title}>
          <Text heading size={14} numberOfLines={2}>
            {chosen ? t('drivers.ranking.of', { filter: chosen }) : t('drivers.ranking.national')}
          </Text>
          <Text size={12} color="quiet">
            {total ? t('drivers.ranking.total', { count: total, shown: formatCount(total) }) : ' '}
          </Text>
        </View>
        <Button
          variant="link"
          label={t('titles.HowRatingsWork')}
          onPress={() => navigation.navigate('HowRatingsWork')}
        />
      </View>
      <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.hairline }]}>
        <ChipBar>
          <PickerChip
            title={t('drivers.ranking.region')}
            anyLabel={t('drivers.ranking.allRegions')}
            options={optionsOf(regions)}
            value={filter.region}
            onChange={region => onChange({ ...filter, region })}
          />
          <PickerChip
            title={t('drivers.ranking.class')}
            anyLabel={t('drivers.ranking.allClasses')}
            options={optionsOf(classes)}
            value={filter.classCode}
            onChange={classCode => onChange({ ...filter, classCode })}
          />
          {children}
        </ChipBar>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
  },
  title: { flexGrow: 1, flexBasis: 120, paddingVertical: space.xs },
  bar: { borderBottomWidth: StyleSheet.hairlineWidth },
});
