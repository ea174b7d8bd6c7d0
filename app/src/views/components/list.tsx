import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useBottomInset } from '~/hooks/use-bottom-inset';
import { usePullToRefresh } from '~/hooks/use-pull-to-refresh';

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
  /** Turns on pull to refresh. Pass a query's `refetch`. */
  onRefresh?: () => unknown;
  /** Extra room under the last row. */
  clearance?: number;
  ref?: Ref<FlashListRef<Item>>;
}

export function List<Item>(props: Props<Item>): ReactElement {
  const { onRefresh, clearance = 0, contentContainerStyle, ...list } = props;
  const paddingBottom = useBottomInset() + clearance;
  return (
    <FlashList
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
