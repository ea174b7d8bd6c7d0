import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type RankingChoices, type RankingFilter, useRankingChoices } from '~/hooks/use-ranking';
import { useTheme } from '~/hooks/use-theme';
import { formatCount, joinFacts } from '~/lib/format';
import { ChipBar } from '~/views/components/chip';
import { PickerChip } from '~/views/components/picker-chip';
import type { PickerOption } from '~/views/components/picker-sheet';
import { SectionHeader } from '~/views/components/section-header';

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
  const { colors } = useTheme();
  const { regions, classes } = useRankingChoices(filter);
  const chosen = joinFacts([filter.region, filter.classCode]);
  return (
    <>
      <SectionHeader
        title={chosen ? t('drivers.ranking.of', { filter: chosen }) : t('drivers.ranking.national')}
        detail={
          total ? t('drivers.ranking.total', { count: total, shown: formatCount(total) }) : ''
        }
      />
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

const styles = StyleSheet.create({ bar: { borderBottomWidth: StyleSheet.hairlineWidth } });
