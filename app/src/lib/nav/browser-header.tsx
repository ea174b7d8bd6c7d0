import { getHeaderTitle } from '@react-navigation/elements';
import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '~/hooks/use-theme';
import { fonts, space } from '~/lib/theme';
import { IconButton } from '~/views/components/icon-button';
import { Text } from '~/views/components/text';

/** As high as the tabs' header. */
const HEIGHT = 64;

export const TITLE_STYLE = { fontFamily: fonts.bold, fontSize: 18, fontWeight: 'normal' } as const;

/**
 * In place of a phone's own header. The library's stand-in measures and animates itself, and renders
 * three times for each screen that opens.
 */
export function browserHeader({
  route,
  options,
  navigation,
}: NativeStackHeaderProps): ReactElement {
  const title = getHeaderTitle(options, route.name);
  return <Bar title={title} right={options.headerRight} navigation={navigation} />;
}

interface Props extends Pick<NativeStackHeaderProps, 'navigation'> {
  title: string;
  right: NativeStackHeaderProps['options']['headerRight'];
}

const Bar = memo(function Bar({ title, right, navigation }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const look = { backgroundColor: colors.brand, height: HEIGHT + top, paddingTop: top };
  return (
    <View style={[styles.bar, look]}>
      <View style={styles.side}>
        <IconButton
          icon="arrow-back"
          color="onBrand"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      </View>
      {title !== '' && (
        <Text heading aria-level={1} color="onBrand" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.right]}>{right?.({ canGoBack: true })}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  // Equal sides centre the title, until it or their buttons need the room.
  side: { flexGrow: 1, flexBasis: 0, minWidth: 'auto' },
  right: { alignItems: 'flex-end' },
  title: { ...TITLE_STYLE, flexShrink: 1, marginHorizontal: space.sm },
});
