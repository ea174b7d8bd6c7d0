import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { RADIUS, space } from '~/lib/theme';
import { Button, type ButtonProps } from './button';
import { Overlay } from './overlay';
import { Text } from './text';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks before something that is hard to undo. `Alert.alert` does nothing in a browser. */
export function Dialog(props: Props): ReactElement {
  const { visible, title, message, confirm, cancelLabel, onCancel, children } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A request that has been sent cannot be cancelled, so the dialog does not offer to.
  const close = confirm.busy ? () => {} : onCancel;
  return (
    <Overlay visible={visible} label={title} onClose={close} place="center">
      <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text heading size={20}>
            {title}
          </Text>
          {!!message && <Text color="quiet">{message}</Text>}
          {children}
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              disabled={confirm.busy}
              onPress={onCancel}
              style={styles.button}
            />
            <Button {...confirm} style={styles.button} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: 400,
    flexShrink: 1,
    marginBottom: space.xl,
    borderRadius: RADIUS,
  },
  content: { padding: space.xl, gap: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
