import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { space, TARGET } from '~/lib/theme';
import { Icon } from './icon';
import { Text } from './text';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CheckField({ label, value, onChange }: Props): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={26} color="accent" />
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  pressed: { opacity: 0.7 },
  label: { flex: 1 },
});
