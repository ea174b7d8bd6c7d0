import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { space, TARGET } from '~/lib/theme';
import { Text } from '~/views/components/text';
import { type Section, SECTIONS } from './sections';

interface Props {
  value: Section;
  onChange: (section: Section) => void;
}

/** All five fit across the smallest phone, and wrap when text is large. */
export function SectionTabs({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.tabs, { backgroundColor: colors.surface, borderColor: colors.hairline }]}
    >
      {SECTIONS.map(section => {
        const selected = section === value;
        return (
          <Pressable
            key={section}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(section)}
            style={({ pressed }) => [
              styles.tab,
              { borderColor: selected ? colors.accent : 'transparent' },
              pressed && { backgroundColor: colors.pressed },
            ]}
          >
            <Text size={14} bold={selected} color={selected ? 'accent' : 'quiet'}>
              {t(`profile.sections.${section}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  tab: {
    flexGrow: 1,
    minHeight: TARGET,
    minWidth: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingTop: space.xs,
    borderBottomWidth: 3,
  },
});
