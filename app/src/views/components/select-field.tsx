import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { space } from '~/lib/theme';
import { Field, type FieldProps, useFieldBox } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props extends FieldProps {
  value: string | undefined;
  placeholder?: string;
  spokenLabel?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that shows a choice and opens its picker. */
export function SelectField(props: Props): ReactElement {
  const { value, placeholder, spokenLabel, icon = 'chevron-down', onPress, ...field } = props;
  const { colors } = useTheme();
  const box = useFieldBox(field);
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${spokenLabel ?? field.label}: ${value ?? placeholder}`}
        onPress={() => onPress()}
        style={({ pressed }) => [box, styles.row, pressed && { backgroundColor: colors.pressed }]}
      >
        <Text color={value ? 'text' : 'quiet'} style={styles.value}>
          {value ?? placeholder}
        </Text>
        <Icon name={icon} size={18} />
      </Pressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flex: 1 },
});
