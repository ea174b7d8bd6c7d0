import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { RADIUS, space } from '~/lib/theme';
import { Text } from './text';

interface Props {
  title?: string;
  /** Pads and spaces free content. Leave it off for `FactRow`s and `Row`s, which run edge to edge. */
  padded?: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ title, padded, children, style, testID }: Props): ReactElement {
  const { colors } = useTheme();
  const look = { backgroundColor: colors.surface, borderColor: colors.hairline };
  return (
    <View testID={testID} style={[styles.card, look, style]}>
      {title && (
        <Text heading style={styles.title}>
          {title}
        </Text>
      )}
      <View style={padded ? [styles.padded, !!title && styles.underTitle] : styles.rows}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS, overflow: 'hidden' },
  title: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  padded: { padding: space.lg, gap: space.md },
  underTitle: { paddingTop: space.xs },
  // Tucks the last row's hairline under the card's border.
  rows: { marginBottom: -1 },
});
