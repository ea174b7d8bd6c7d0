import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { useTheme } from '~/hooks/use-theme';
import { space } from '~/lib/theme';
import { Text } from './text';

interface Props {
  /** Shown behind the row as it slides. */
  label: string;
  onSwipe: () => void;
  disabled?: boolean;
  /** In a browser, letting go of a drag also presses the row. It should ignore that press. */
  children: (dragged: boolean) => ReactNode;
}

const FAR_ENOUGH = 96;

/** A row that a swipe to the left removes. Give it a button too, for those who cannot swipe. */
export function SwipeAway({ label, onSwipe, disabled, children }: Props): ReactElement {
  const { colors } = useTheme();
  const [dragged, setDragged] = useState(false);
  return (
    // Here and not around the app, so that the library loads only with this row.
    <GestureHandlerRootView style={styles.root}>
      <Swipeable
        enabled={!disabled}
        touchAction="pan-y"
        rightThreshold={FAR_ENOUGH}
        onSwipeableOpenStartDrag={() => setDragged(true)}
        onSwipeableClose={() => setDragged(false)}
        onSwipeableWillOpen={() => onSwipe()}
        renderRightActions={() => (
          <View aria-hidden style={[styles.behind, { backgroundColor: colors.danger }]}>
            <Text bold color="onBrand">
              {label}
            </Text>
          </View>
        )}
      >
        {children(dragged)}
      </Swipeable>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  behind: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', padding: space.lg },
});
