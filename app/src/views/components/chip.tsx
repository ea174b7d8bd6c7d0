import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useTextScale, useTheme } from '~/hooks/use-theme';
import { space, TARGET } from '~/lib/theme';
import { Icon } from './icon';
import { Text } from './text';

/** Two fit across the smallest phone, so a long choice cannot push the next chip out of view. */
const WIDEST_PICKER = 140;

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** Shows a caret: the chip opens a picker, where otherwise it is a switch. */
  opens?: boolean;
  /** `button` for a chip that acts at once. */
  role?: 'button';
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  opens,
  role,
  spokenLabel,
}: Props): ReactElement {
  const { colors } = useTheme();
  const maxWidth = WIDEST_PICKER * useTextScale();
  const ink = selected ? 'onBrand' : 'text';
  const look = selected
    ? { backgroundColor: colors.brand, borderColor: colors.brand }
    : { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <Pressable
      {...(opens || role ? { role: 'button' } : { role: 'checkbox', 'aria-checked': selected })}
      aria-label={spokenLabel ?? label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, look, opens && { maxWidth }]}>
        <Text size={14} color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {opens && <Icon name="chevron-down" size={14} color={ink} />}
      </View>
    </Pressable>
  );
}

/** One line of chips, which scrolls sideways. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.bar}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  label: { flexShrink: 1 },
  pressed: { opacity: 0.7 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: 999,
  },
  bar: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
