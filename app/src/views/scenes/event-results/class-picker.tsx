import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import type { EventClass } from '~/lib/api/events';
import { entrantsText } from '~/lib/event-text';
import { joinFacts } from '~/lib/format';
import { RADIUS, space, TARGET } from '~/lib/theme';
import { Icon } from '~/views/components/icon';
import { IconButton } from '~/views/components/icon-button';
import { PickerSheet } from '~/views/components/picker-sheet';
import { Text } from '~/views/components/text';

interface Props {
  classes: EventClass[];
  shown: EventClass;
  onChange: (code: string) => void;
}

/** Many files give a class no name but its code. */
const nameOf = ({ code, name }: EventClass): string => (name.toUpperCase() === code ? '' : name);

/** Steps through the classes, or opens the whole list to search. */
export function ClassPicker({ classes, shown, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const at = classes.indexOf(shown);
  const [previous, next] = [classes[at - 1], classes[at + 1]];

  return (
    <View style={styles.bar}>
      <Pressable
        role="button"
        aria-label={`${t('eventResults.class')}: ${shown.code} ${nameOf(shown)}`.trim()}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [
          styles.choice,
          { borderColor: colors.outline, backgroundColor: colors[pressed ? 'pressed' : 'surface'] },
        ]}
      >
        <Text numberOfLines={1} style={styles.label}>
          <Text bold>{shown.code}</Text> {nameOf(shown)}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Pressable>
      <IconButton
        icon="chevron-back"
        color="accent"
        label={t('eventResults.previousClass')}
        disabled={!previous}
        onPress={() => previous && onChange(previous.code)}
      />
      <IconButton
        icon="chevron-forward"
        color="accent"
        label={t('eventResults.nextClass')}
        disabled={!next}
        onPress={() => next && onChange(next.code)}
      />
      <PickerSheet
        visible={open}
        title={t('eventResults.class')}
        options={classes.map(each => ({
          value: each.code,
          label: each.code,
          detail: joinFacts([nameOf(each), entrantsText(t, each.entrantCount)]),
        }))}
        value={shown.code}
        onChange={onChange}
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
