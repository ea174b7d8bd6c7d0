import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useBottomInset } from '~/hooks/use-bottom-inset';
import { useTheme } from '~/hooks/use-theme';
import { SHADOW, space } from '~/lib/theme';
import { Icon } from './icon';

const SIZE = 56;

/** The room to leave under a list so that the button covers none of it. */
export const ADD_BUTTON_CLEARANCE = SIZE + 2 * space.lg;

export function AddButton(props: { label: string; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const bottom = useBottomInset() + space.lg;
  return (
    <Pressable
      role="button"
      aria-label={props.label}
      onPress={() => props.onPress()}
      style={({ pressed }) => [
        styles.button,
        { bottom, backgroundColor: pressed ? colors.brandDeep : colors.brand },
      ]}
    >
      <Icon name="add" size={30} color="onBrand" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: SHADOW,
  },
});
