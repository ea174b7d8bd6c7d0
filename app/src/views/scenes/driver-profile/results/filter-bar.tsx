import type { HistoryFilter } from '@autocross/rules/history';
import { EVENT_LEVELS } from '@autocross/rules/event';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HistoryRow } from '~/lib/api/profiles';
import { space } from '~/lib/theme';
import { Button } from '~/views/components/button';
import { Chip, ChipBar } from '~/views/components/chip';
import { PickerChip } from '~/views/components/picker-chip';
import { Text } from '~/views/components/text';

interface Props {
  results: readonly HistoryRow[];
  shown: number;
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function FilterBar({ results, shown, filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { classCode, level, wins, trophies, season, carClass, car, only } = filter;
  const change = (part: HistoryFilter): void => onChange({ ...filter, ...part });
  const classes = [...new Set(results.flatMap(row => [row.classCode, row.carClass]))].sort();
  const levels = EVENT_LEVELS.filter(name => results.some(row => row.level === name)).reverse();

  return (
    <>
      <ChipBar>
        {season && (
          <Chip selected label={String(season)} onPress={() => change({ season: undefined })} />
        )}
        {carClass && (
          <Chip
            selected
            label={t('profile.filter.carClass', { carClass })}
            onPress={() => change({ carClass: undefined })}
          />
        )}
        {car && <Chip selected label={car} onPress={() => change({ car: undefined })} />}
        {only && (
          <Chip
            selected
            label={t(`profile.filter.only.${only}`)}
            onPress={() => change({ only: undefined })}
          />
        )}
        <Chip
          label={t('profile.filter.wins')}
          selected={wins}
          onPress={() => change({ wins: !wins })}
        />
        <Chip
          label={t('profile.sections.trophies')}
          selected={trophies}
          onPress={() => change({ trophies: !trophies })}
        />
        <PickerChip
          title={t('profile.filter.class')}
          anyLabel={t('profile.filter.anyClass')}
          options={classes.map(value => ({ value, label: value }))}
          value={classCode}
          onChange={value => change({ classCode: value })}
        />
        <PickerChip
          title={t('profile.filter.level')}
          anyLabel={t('profile.filter.anyLevel')}
          options={levels.map(value => ({ value, label: t(`profile.levels.${value}`) }))}
          value={level}
          onChange={value => change({ level: value })}
        />
      </ChipBar>
      {Object.values(filter).some(Boolean) && (
        <View style={styles.count}>
          <Text size={14} color="quiet" aria-live="polite">
            {t('profile.filter.shown', { shown, count: results.length })}
          </Text>
          <Button variant="link" label={t('profile.filter.clear')} onPress={() => onChange({})} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  count: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    marginTop: -space.xs,
  },
});
