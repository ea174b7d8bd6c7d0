import type { ReactElement, ReactNode } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, View } from 'react-native';
import { nearest, type Spot } from './plot';

interface Props<Item extends Spot> {
  /** From left to right. */
  items: readonly Item[];
  chosen: Item;
  onChoose: (item: Item) => void;
  label: string;
  spokenValue: string;
  children: ReactNode;
}

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

/** Chooses an item by finger, mouse, arrow key or screen reader. A vertical drag still scrolls. */
export function Scrubber<Item extends Spot>(props: Props<Item>): ReactElement {
  const { items, chosen, onChoose, label, spokenValue, children } = props;
  const index = items.indexOf(chosen);

  const moveTo = (spot: Spot): void => onChoose(nearest(items, spot) ?? chosen);
  const drag = ({ nativeEvent }: GestureResponderEvent): void =>
    moveTo({ x: nativeEvent.locationX, y: nativeEvent.locationY });
  const step = (by: number): void =>
    onChoose(items[Math.max(0, Math.min(items.length - 1, index + by))] ?? chosen);

  const inBrowser = Platform.OS === 'web' && {
    onMouseMove: ({ nativeEvent }: { nativeEvent: MouseEvent }) =>
      moveTo({ x: nativeEvent.offsetX, y: nativeEvent.offsetY }),
    onKeyDown: (event: KeyboardEvent) => {
      const by = KEY_STEPS[event.key];
      if (!by) return;
      event.preventDefault();
      step(by);
    },
    style: { touchAction: 'pan-y', userSelect: 'none', cursor: 'crosshair' },
  };

  return (
    <View
      accessible
      tabIndex={0}
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={items.length}
      aria-valuenow={index + 1}
      aria-valuetext={spokenValue}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={event => step(event.nativeEvent.actionName === 'increment' ? 1 : -1)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={drag}
      onResponderMove={drag}
      {...(inBrowser as object)}
    >
      {/* Touches are measured from the view that they land on, so none may land inside. */}
      <View aria-hidden style={styles.untouchable}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
