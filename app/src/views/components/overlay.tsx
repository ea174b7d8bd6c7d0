import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '~/hooks/use-theme';
import { useFreezeHold } from '~/lib/nav/frozen-when-covered';
import { space } from '~/lib/theme';

interface Props {
  visible: boolean;
  label: string;
  onClose: () => void;
  place: 'center' | 'flex-end';
  children: ReactNode;
}

const IsInOverlay = createContext(false);

/** What sheets and dialogs stand on: it dims the screen, avoids the keyboard and closes on a tap. */
export function Overlay({ visible, label, onClose, place, children }: Props): ReactElement | null {
  // Closing a modal together with one inside it can freeze iOS.
  if (use(IsInOverlay)) throw new Error(`“${label}” is inside another sheet or dialog.`);
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  // It is drawn above every screen, so it has to leave when its own is covered.
  const shown = useIsFocused() && visible;
  useFreezeHold(shown);
  if (!shown) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.ground,
          { backgroundColor: colors.scrim, justifyContent: place, paddingTop: top + space.xl },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <IsInOverlay value>{children}</IsInOverlay>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1, alignItems: 'center' } });
