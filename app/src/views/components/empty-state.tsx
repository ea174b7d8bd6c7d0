import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '~/lib/theme';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={40} color="accent" />
      <Text heading size={20} align="center">
        {title}
      </Text>
      {!!message && (
        <Text color="quiet" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: 2 * space.xl,
  },
  action: { marginTop: space.sm, minWidth: 180 },
});
