import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { RADIUS, space, TARGET } from '~/lib/theme';
import { Text } from './text';

interface Props<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** A choice of two to five, all in view. They wrap when text is large. */
export function Segments<Value extends string | number>(props: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const look = { backgroundColor: colors.surface, borderColor: colors.hairline };
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.group, look, props.disabled && styles.disabled]}
    >
      {props.options.map(({ value, label }) => {
        const checked = value === props.value;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={checked}
            disabled={props.disabled}
            onPress={() => props.onChange(value)}
            style={({ pressed }) => [
              styles.segment,
              pressed && { backgroundColor: colors.pressed },
              checked && { backgroundColor: colors.brand },
            ]}
          >
            <Text size={14} bold color={checked ? 'onBrand' : 'quiet'}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  disabled: { opacity: 0.5 },
  segment: {
    flexGrow: 1,
    minHeight: TARGET,
    minWidth: TARGET + space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
});
