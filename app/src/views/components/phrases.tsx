import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '~/lib/theme';
import { Text } from './text';

interface Props {
  parts: readonly (string | false | null | undefined)[];
  size?: 12 | 14;
}

/** Quiet facts side by side. One that does not fit, such as a car, moves whole to the next line. */
export function Phrases({ parts, size = 14 }: Props): ReactElement {
  return (
    <View style={styles.phrases}>
      {parts.filter(Boolean).map((part, at) => (
        <Text key={at} size={size} color="quiet" style={styles.phrase}>
          {part}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  phrases: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  phrase: { flexShrink: 1 },
});
