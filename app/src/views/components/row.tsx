import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useLargeText, useTheme } from '~/hooks/use-theme';
import { space, TARGET } from '~/lib/theme';
import { Icon } from './icon';
import { Text, type TextProps } from './text';

export interface PressHandlers {
  onPress?: () => void;
  onPressIn?: () => void;
}

export interface RowProps extends PressHandlers {
  title: ReactNode;
  subtitle?: ReactNode;
  /** A badge or an icon. */
  left?: ReactNode;
  /** The figure at the right, and the smaller one under it. */
  value?: ReactNode;
  subvalue?: ReactNode;
  /** After the figures: a mark, an icon or a button. With large text all of these go below. */
  right?: ReactNode;
  chevron?: boolean;
  /** For the user and their rivals. */
  tinted?: boolean;
  /** Read in place of the row's text. */
  spokenLabel?: string;
  testID?: string;
}

/** A full-width row of two lines. Each slot takes a string, which it styles, or an element. */
export function Row(props: RowProps): ReactElement {
  const { title, subtitle, left, value, subvalue, right, chevron, tinted, onPress, testID } = props;
  const { colors } = useTheme();
  const stacked = useLargeText();
  const look = {
    backgroundColor: tinted ? colors.tint : colors.surface,
    borderColor: colors.hairline,
  };

  const figures = (value != null || subvalue != null) && (
    <View style={stacked ? styles.figuresBelow : styles.figures}>
      {slot(value, { bold: true })}
      {slot(subvalue, { size: 14, color: 'quiet' })}
    </View>
  );
  const content = (
    <>
      {left}
      <View style={styles.lines}>
        {slot(title, {})}
        {slot(subtitle, { size: 14, color: 'quiet' })}
        {stacked && (figures || !!right) && (
          <View style={styles.below}>
            {figures}
            {right}
          </View>
        )}
      </View>
      {!stacked && figures}
      {!stacked && right}
      {chevron && <Icon name="chevron-forward" size={18} />}
    </>
  );

  if (!onPress) {
    return (
      <View testID={testID} style={[styles.row, look]}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={props.spokenLabel}
      testID={testID}
      onPress={() => onPress()}
      onPressIn={props.onPressIn}
      // A browser's press begins only once the finger has rested.
      onPointerDown={props.onPressIn}
      style={({ pressed }) => [styles.row, look, pressed && { backgroundColor: colors.pressed }]}
    >
      {content}
    </Pressable>
  );
}

function slot(content: ReactNode, look: TextProps): ReactNode {
  if (typeof content !== 'string' && typeof content !== 'number') return content;
  return content === '' ? null : <Text {...look}>{content}</Text>;
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  lines: { flex: 1 },
  figures: { alignItems: 'flex-end', maxWidth: '55%' },
  below: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  figuresBelow: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
  },
});
