import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { space } from '~/lib/theme';
import { Text } from './text';

export function SectionHeader({ title, detail }: { title: string; detail?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.header, { backgroundColor: colors.ground, borderColor: colors.hairline }]}>
      <Text heading size={14}>
        {title}
      </Text>
      {!!detail && (
        <Text size={12} color="quiet">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
