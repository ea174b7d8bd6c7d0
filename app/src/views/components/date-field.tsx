import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { formatDate, toIsoDate } from '~/lib/format';
import { type DateFieldProps, Field } from './field';
import { SelectField } from './select-field';

/** The phone's own calendar. */
export function DateField({ value, onChange, ...field }: DateFieldProps): ReactElement {
  const { colors } = useTheme();
  const picker = {
    mode: 'date',
    value: parseISO(value),
    onValueChange: (_event: unknown, date: Date) => onChange(toIsoDate(date)),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <SelectField
        {...field}
        icon="calendar-outline"
        value={formatDate(value)}
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    );
  }
  return (
    <Field {...field}>
      <DateTimePicker
        {...picker}
        accessibilityLabel={field.label}
        display="compact"
        accentColor={colors.accent}
        style={styles.picker}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'flex-start' } });
