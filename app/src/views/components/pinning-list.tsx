import { type ComponentProps, type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Concealed } from './concealed';
import { List } from './list';

type Props<Item> = ComponentProps<typeof List<Item>> & {
  /** Scrolls away with the rows. */
  above?: ReactElement;
  /** Comes after that, and stays at the top once it gets there. */
  bar?: ReactElement;
};

export function PinningList<Item>({ above, bar, ...list }: Props<Item>): ReactElement {
  const barAt = useRef(0);
  const [isPinned, setPinned] = useState(false);
  return (
    <View style={styles.frame}>
      {isPinned && <View style={styles.pinned}>{bar}</View>}
      <List
        {...list}
        onScroll={({ nativeEvent }) => setPinned(nativeEvent.contentOffset.y > barAt.current)}
        ListHeaderComponent={
          <>
            <View onLayout={({ nativeEvent }) => (barAt.current = nativeEvent.layout.height)}>
              {above}
            </View>
            <Concealed when={isPinned}>{bar}</Concealed>
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  pinned: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
