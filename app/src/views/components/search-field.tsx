import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { RADIUS, space, TARGET, typeStyle } from '~/lib/theme';
import { Icon } from './icon';
import { IconButton } from './icon-button';

interface Props extends TextInputProps {
  /** The placeholder, and the field's name for screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

function SearchField({ label, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.hairline }]}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.quiet}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={2}
        {...input}
        style={[styles.input, typeStyle(16), { color: colors.text }]}
      />
      <View style={styles.glass}>
        <Icon name="search" size={18} />
      </View>
      {input.value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => input.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

/** Placed first in a screen, it continues the orange header. */
export function HeaderSearch(props: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.band, { backgroundColor: colors.brand }]}>
      <SearchField {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  band: { paddingHorizontal: space.lg, paddingBottom: space.md },
  field: { justifyContent: 'center', borderWidth: 1, borderRadius: RADIUS },
  input: {
    minHeight: TARGET,
    paddingVertical: space.xs,
    paddingLeft: 38,
    paddingRight: TARGET,
    borderRadius: RADIUS,
  },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
