import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useOnline } from '~/hooks/use-online';
import { useTheme } from '~/hooks/use-theme';
import { type ColorName, RADIUS, space, TARGET } from '~/lib/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

type Variant = 'primary' | 'secondary' | 'link' | 'header' | 'warning' | 'danger';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** For a write to the server: the button is disabled while offline. */
  needsNetwork?: boolean;
  /** A fuller name for screen readers. It should contain the label. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const looks: Record<Variant, { fill?: ColorName; border?: ColorName; ink: ColorName }> = {
  primary: { fill: 'brand', ink: 'onBrand' },
  secondary: { border: 'accent', ink: 'accent' },
  link: { ink: 'link' },
  header: { ink: 'onBrand' },
  warning: { ink: 'fall' },
  danger: { fill: 'danger', ink: 'onBrand' },
};

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, busy, needsNetwork, style } = props;
  const { colors } = useTheme();
  const online = useOnline();
  const disabled = props.disabled || (needsNetwork && !online);
  const { fill, border, ink } = looks[variant];

  return (
    <Pressable
      role="button"
      aria-label={props.spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        variant === 'link' && styles.link,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        { opacity: disabled ? 0.45 : pressed ? 0.7 : 1 },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} size={18} color={ink} />}
      <Text bold={variant !== 'link'} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: RADIUS,
  },
  link: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
