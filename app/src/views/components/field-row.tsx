import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '~/hooks/use-theme';
import { space } from '~/lib/theme';

/** Fields side by side at equal widths. With large text they stack. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const stacked = useLargeText();
  return (
    <View style={[styles.fields, !stacked && styles.row]}>
      {Children.map(children, child => (
        <View style={!stacked && styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
