import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { type ColorName, space } from '~/lib/theme';
import { Text } from './text';

/** A small outlined word of status, such as "Live" or "pending sync". */
export function Tag({
  label,
  color = 'quiet',
}: {
  label: string;
  color?: ColorName;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { borderColor: colors[color] }]}>
      <Text size={12} bold color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { borderWidth: 1, borderRadius: space.xs, paddingHorizontal: space.xs, paddingVertical: 1 },
});
