import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { typeStyle } from '~/lib/theme';
import { type DateFieldProps, Field, useFieldBox } from './field';

/** The browser's own calendar. */
export function DateField({ value, onChange, ...field }: DateFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const box = useFieldBox(field);
  const { fontFamily, fontSize } = typeStyle(16);
  return (
    <Field {...field}>
      <View style={[box, { paddingVertical: 0 }]}>
        <input
          type="date"
          max="9999-12-31"
          aria-label={field.label}
          aria-invalid={!!field.error}
          value={value}
          onChange={event => onChange(event.target.value)}
          style={{
            flex: 1,
            padding: 0,
            border: 0,
            background: 'none',
            fontFamily,
            fontSize,
            color: colors.text,
            colorScheme: isDark ? 'dark' : 'light',
          }}
        />
      </View>
    </Field>
  );
}
