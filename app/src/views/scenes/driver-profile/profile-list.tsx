import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useLayoutEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { Later } from '~/hooks/use-painted';
import { space } from '~/lib/theme';
import { List } from '~/views/components/list';
import type { Item } from './sections';

/** By this offset the name has scrolled away, and the bar takes it over. */
const NAME_HEIGHT = 40;

interface Props {
  header: ReactElement;
  tabs: ReactNode;
  items: Item[];
  /** When this changes, the items are read from their top. */
  page: string;
  empty: ReactElement;
  onRefresh: () => unknown;
  onNameHidden: (isHidden: boolean) => void;
}

const NO_ITEMS: Item[] = [];
const renderItem = ({ item }: { item: Item }): ReactElement => item.element;
const keyOf = (item: Item): string => item.key;
const kindOf = (item: Item): string => (item.kind === 'block' ? item.key : item.kind);

/** The header, the tabs and the chosen section, scrolling as one. */
export function ProfileList(props: Props): ReactElement {
  const { header, tabs, items, page, empty, onRefresh, onNameHidden } = props;
  const list = useRef<FlashListRef<Item>>(null);
  const scrolled = useRef({ page, offset: 0, tabsAt: 0 });

  useLayoutEffect(() => {
    // Layout effects also run again when a covered screen comes back.
    if (scrolled.current.page === page) return;
    scrolled.current.page = page;
    const { offset, tabsAt } = scrolled.current;
    if (offset > tabsAt) list.current?.scrollToOffset({ offset: tabsAt, animated: false });
  }, [page]);

  const headings = useMemo(
    () => items.flatMap((item, index) => (item.kind === 'heading' ? index : [])),
    [items],
  );

  // A section of one block has nothing to recycle, and is drawn sooner if it is not measured.
  const whole = items.length === 1 ? items[0]!.element : undefined;

  return (
    <List
      ref={list}
      testID="profile"
      data={whole ? NO_ITEMS : items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={kindOf}
      stickyHeaderIndices={headings}
      clearance={space.lg}
      onRefresh={onRefresh}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        scrolled.current.offset = contentOffset.y;
        onNameHidden(contentOffset.y > NAME_HEIGHT);
      }}
      ListHeaderComponent={
        <>
          <View onLayout={event => (scrolled.current.tabsAt = event.nativeEvent.layout.height)}>
            {header}
          </View>
          {tabs}
          <Later isAwaited>{items.length === 0 ? empty : whole}</Later>
        </>
      }
    />
  );
}
