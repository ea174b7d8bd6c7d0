import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { type ColorName, TARGET } from '~/lib/theme';
import { Icon, type IconName } from './icon';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `onBrand` in the header. */
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, (pressed || disabled) && styles.dimmed]}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  dimmed: { opacity: 0.5 },
});
