import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { RADIUS, space, TARGET } from '~/lib/theme';
import { Icon } from '~/views/components/icon';
import { IconButton } from '~/views/components/icon-button';
import { PickerSheet } from '~/views/components/picker-sheet';
import { Text } from '~/views/components/text';
import type { Table } from './tables';

interface Props {
  tables: Table[];
  shown: Table;
  onChange: (table: Table) => void;
}

/** Steps through the overall tables and the classes, or opens the whole list to search. */
export function ClassPicker({ tables, shown, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const at = tables.indexOf(shown);
  const [previous, next] = [tables[at - 1], tables[at + 1]];

  return (
    <View style={styles.bar}>
      <Pressable
        role="button"
        aria-label={`${t('eventResults.class')}: ${shown.label} ${shown.name}`.trim()}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [
          styles.choice,
          { borderColor: colors.outline, backgroundColor: colors[pressed ? 'pressed' : 'surface'] },
        ]}
      >
        <Text numberOfLines={1} style={styles.label}>
          <Text bold>{shown.label}</Text> {shown.name}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Pressable>
      <IconButton
        icon="chevron-back"
        color="accent"
        label={t('eventResults.previousClass')}
        disabled={!previous}
        onPress={() => previous && onChange(previous)}
      />
      <IconButton
        icon="chevron-forward"
        color="accent"
        label={t('eventResults.nextClass')}
        disabled={!next}
        onPress={() => next && onChange(next)}
      />
      <PickerSheet
        visible={open}
        title={t('eventResults.class')}
        options={tables.map(({ label, detail }, value) => ({ value, label, detail }))}
        value={at}
        onChange={index => onChange(tables[index]!)}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.sm,
  },
  choice: {
    flex: 1,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginRight: space.xs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  label: { flex: 1 },
});
