import type { FlashListProps } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

const MOST_ROWS = 100;

/** Stands in for the list library, which draws nothing until it has measured the screen. */
export function FlashList<Item>(props: FlashListProps<Item>): ReactElement {
  const items = props.data?.slice(0, MOST_ROWS) ?? [];
  return (
    <ScrollView testID={props.testID} contentContainerStyle={props.contentContainerStyle}>
      {props.ListHeaderComponent as ReactNode}
      {items.map((item, index) => (
        <Fragment key={index}>{props.renderItem?.({ item, index, target: 'Cell' })}</Fragment>
      ))}
      {items.length === 0 && (props.ListEmptyComponent as ReactNode)}
    </ScrollView>
  );
}
