import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Ranking, type RankingChoices, useRankingChoices } from '~/hooks/use-ranking';
import { useTheme } from '~/hooks/use-theme';
import type { RankingFilter } from '~/lib/api/drivers';
import { formatCount, joinFacts } from '~/lib/format';
import { againstText } from '~/lib/pace-text';
import { space } from '~/lib/theme';
import { Chip, ChipBar } from '~/views/components/chip';
import { IconButton } from '~/views/components/icon-button';
import { MeasureSwitch } from '~/views/components/measure-switch';
import { Phrases } from '~/views/components/phrases';
import { PickerChip } from '~/views/components/picker-chip';
import type { PickerOption } from '~/views/components/picker-sheet';
import { Text } from '~/views/components/text';

interface Props {
  filter: RankingFilter;
  onChange: (filter: RankingFilter) => void;
  /** Unknown while it loads. */
  ranking: Ranking | undefined;
  /** More chips. */
  children?: ReactNode;
}

function optionsOf(choices: RankingChoices['regions']): PickerOption<string>[] {
  return choices.map(({ value, count }) => ({ value, label: value, figure: formatCount(count) }));
}

/** Names a ranking and chooses which one to show. */
export function RankingFilters({ filter, onChange, ranking, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { regions, classes, clubs } = useRankingChoices(filter);
  const by = filter.by ?? ranking?.by ?? (filter.club ? 'pace' : 'rating');
  const clubNamed = (club: string): string => t('drivers.ranking.clubNamed', { club });
  const club = filter.club && clubNamed(filter.club);
  const chosen = joinFacts([club, filter.region, filter.classCode]);
  const { total = 0, leftOut = 0 } = ranking ?? {};
  const facts = [
    total > 0 ? t('drivers.ranking.total', { count: total, shown: formatCount(total) }) : ' ',
    leftOut > 0 && t('drivers.ranking.leftOut', { shown: formatCount(leftOut) }),
    by === 'pace' && againstText(t, ranking?.scale),
  ];

  // Clubs and home regions share a picker, since a third would not fit the smallest phone.
  const clubOptions = optionsOf(clubs.map(each => ({ ...each, value: clubNamed(each.value) })));
  function chooseWhere(choice: string | undefined): void {
    const name = clubs.find(({ value }) => clubNamed(value) === choice)?.value;
    // A club's ranking opens whole, and by its own measure.
    onChange(name ? { club: name } : { ...filter, club: undefined, region: choice });
  }

  return (
    <>
      <View
        style={[
          styles.heading,
          styles.bar,
          { backgroundColor: colors.ground, borderColor: colors.hairline },
        ]}
      >
        <Text heading size={14} numberOfLines={2} style={styles.title}>
          {chosen ? t('drivers.ranking.of', { filter: chosen }) : t('drivers.ranking.national')}
        </Text>
        <MeasureSwitch value={by} onChange={measure => onChange({ ...filter, by: measure })} />
        <IconButton
          icon="information-circle-outline"
          color="link"
          label={t('titles.HowRatingsWork')}
          onPress={() =>
            navigation.navigate('HowRatingsWork', by === 'pace' ? { about: by } : undefined)
          }
        />
        <View style={styles.facts}>
          <Phrases size={12} parts={facts} />
        </View>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.hairline }]}>
        <ChipBar>
          <PickerChip
            title={t('drivers.ranking.region')}
            anyLabel={t('drivers.ranking.allRegions')}
            options={[...clubOptions, ...optionsOf(regions)]}
            value={club || filter.region}
            onChange={chooseWhere}
          />
          <PickerChip
            title={t('drivers.ranking.class')}
            anyLabel={t('drivers.ranking.allClasses')}
            options={optionsOf(classes)}
            value={filter.classCode}
            onChange={classCode => onChange({ ...filter, classCode })}
          />
          {children}
          <Chip
            label={t('drivers.ranking.nationalOnly')}
            selected={!!filter.national}
            onPress={() => onChange({ ...filter, national: filter.national ? undefined : 'true' })}
          />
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
    paddingLeft: space.lg,
    paddingVertical: space.xs,
    rowGap: space.xs,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingRight: space.sm },
  facts: { width: '100%', paddingRight: space.lg },
  bar: { borderBottomWidth: StyleSheet.hairlineWidth },
});
