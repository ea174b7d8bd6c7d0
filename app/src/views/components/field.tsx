import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { RADIUS, space, TARGET } from '~/lib/theme';
import { InlineError } from './inline-error';
import { Text } from './text';

export interface FieldProps {
  label: string;
  /** A quiet line under the field, which an error replaces. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export interface DateFieldProps extends FieldProps {
  /** An ISO date. */
  value: string;
  onChange: (date: string) => void;
}

/** The label above a control, and the hint or error under it. The control names itself. */
export function Field(props: FieldProps & { children: ReactNode }): ReactElement {
  const { label, hint, error, style, children } = props;
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden size={14} bold>
        {label}
      </Text>
      {children}
      <InlineError error={error} />
      {!error && !!hint && (
        <Text size={12} color="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The outlined box that every field's control has. */
export function useFieldBox(state: { error?: string; focused?: boolean }): ViewStyle {
  const { colors } = useTheme();
  const calm = state.focused ? colors.accent : colors.outline;
  return {
    minHeight: TARGET + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: state.error ? colors.fall : calm,
    backgroundColor: colors.surface,
  };
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
