import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '~/hooks/use-announcement';
import { useTheme } from '~/hooks/use-theme';
import { space } from '~/lib/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A full-width note at the top of a screen. */
export function Banner({ icon, message, action }: Props): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message, { atFirst: true });
  const look = { backgroundColor: colors.tint, borderColor: colors.hairline };
  return (
    <View role="status" style={[styles.banner, look]}>
      <Icon name={icon} size={18} color="accent" />
      <Text size={14} style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  message: { flex: 1, paddingVertical: space.sm },
});
