import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '~/lib/theme';

/** A section that is made of cards, not rows. */
export function Cards({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.cards}>{children}</View>;
}

const styles = StyleSheet.create({ cards: { padding: space.md, gap: space.md } });
