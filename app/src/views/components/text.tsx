import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useAnnouncement } from '~/hooks/use-announcement';
import { useTheme } from '~/hooks/use-theme';
import { browserTextScale, type ColorName, fonts, type TextSize } from '~/lib/theme';

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  bold?: boolean;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** A bold heading that screen readers can jump to. */
  heading?: boolean;
}

const lineHeights = { 12: 16, 14: 20, 16: 22, 20: 26, 28: 34, 40: 46 };

export function Text({
  size = 16,
  heading = false,
  bold = heading,
  color = 'text',
  align,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors } = useTheme();
  // Inter's tabular figures also widen the hyphen, which would pull "MX-5" apart.
  const hyphenated = [rest.children]
    .flat()
    .some(part => typeof part === 'string' && part.includes('-'));
  const look = [
    sizes[size],
    styles[bold ? 'bold' : 'regular'],
    styles[hyphenated ? 'proportional' : 'tabular'],
    align && styles[align],
    { color: colors[color] },
  ];
  const Shown = rest['aria-live'] || rest.role === 'alert' ? AnnouncedText : NativeText;
  return (
    <Shown
      maxFontSizeMultiplier={2}
      {...(heading && { role: 'heading', 'aria-level': 2 })}
      {...rest}
      style={[look, style]}
    />
  );
}

function AnnouncedText(props: NativeTextProps): ReactElement {
  const words = [props.children].flat().filter(part => /string|number/.test(typeof part));
  useAnnouncement(words.join(''), { atFirst: props.role === 'alert' });
  return <NativeText {...props} />;
}

const sizes = StyleSheet.create(
  Object.fromEntries(
    Object.entries(lineHeights).map(([size, height]) => [
      size,
      { fontSize: Number(size) * browserTextScale, lineHeight: height * browserTextScale },
    ]),
  ),
);

const styles = StyleSheet.create({
  regular: { fontFamily: fonts.regular },
  bold: { fontFamily: fonts.bold },
  proportional: { fontVariant: ['proportional-nums'] },
  tabular: { fontVariant: ['tabular-nums'] },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
