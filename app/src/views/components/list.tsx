import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type RefObject, useRef } from 'react';
import { useBottomInset } from '~/hooks/use-bottom-inset';
import { usePullToRefresh } from '~/hooks/use-pull-to-refresh';
import { useScrollRecall } from '~/hooks/use-scroll-recall';

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
  /** Turns on pull to refresh. Pass a query's `refetch`. */
  onRefresh?: () => unknown;
  /** Extra room under the last row. */
  clearance?: number;
  ref?: RefObject<FlashListRef<Item> | null>;
}

export function List<Item>(props: Props<Item>): ReactElement {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const { ref = ownRef, onRefresh, clearance = 0, contentContainerStyle, ...list } = props;
  useScrollRecall(ref);
  useScrollToTop(ref);
  const paddingBottom = useBottomInset() + clearance;
  return (
    <FlashList
      ref={ref}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={process.env.EXPO_OS === 'web' ? 'none' : 'on-drag'}
      // On by default, which would hide a row that arrives at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={{ paddingBottom, ...(contentContainerStyle as object) }}
      {...list}
    />
  );
}
