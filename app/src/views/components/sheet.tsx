import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '~/hooks/use-theme';
import { COLUMN_WIDTH, RADIUS, SHADOW, space } from '~/lib/theme';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Text } from './text';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Takes the full height and leaves padding and scrolling to its content, such as a `List`. */
  tall?: boolean;
  /** For rows, which run edge to edge. */
  flush?: boolean;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, tall, flush, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const look = { backgroundColor: colors.ground, paddingBottom: bottom };

  return (
    <Overlay visible={visible} label={title} onClose={onClose} place="flex-end">
      <View style={[styles.sheet, tall && styles.tall, look]} onAccessibilityEscape={onClose}>
        <View style={[styles.header, { backgroundColor: colors.brand }]}>
          <Text heading color="onBrand" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} color="onBrand" onPress={onClose} />
        </View>
        {tall ? (
          children
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={!flush && styles.content}
          >
            {children}
          </ScrollView>
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    overflow: 'hidden',
    boxShadow: SHADOW,
  },
  tall: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.lg },
  title: { flex: 1 },
  content: { padding: space.lg, gap: space.md },
});
