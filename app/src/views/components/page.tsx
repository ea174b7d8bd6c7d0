import { HeaderHeightContext } from '@react-navigation/elements';
import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useRef } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '~/hooks/use-bottom-inset';
import { usePullToRefresh } from '~/hooks/use-pull-to-refresh';
import { space } from '~/lib/theme';

interface Props {
  children: ReactNode;
  /** Turns on pull to refresh. */
  onRefresh?: () => unknown;
}

/** A scrolling screen of cards or fields, clear of the keyboard and the home bar. */
export function Page({ children, onRefresh }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  const paddingBottom = useBottomInset() + space.xl;
  return (
    // iOS insets the scroll view by itself. Android draws edge to edge, under the keyboard.
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      keyboardVerticalOffset={use(HeaderHeightContext)}
      style={styles.page}
    >
      <ScrollView
        ref={scroller}
        tabIndex={0}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { padding: space.md, gap: space.md },
});
