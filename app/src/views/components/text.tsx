import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useAnnouncement } from '~/hooks/use-announcement';
import { useTheme } from '~/hooks/use-theme';
import { browserTextScale, type ColorName, type TextSize, typeStyle } from '~/lib/theme';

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
  const look: TextStyle = {
    ...typeStyle(size, bold),
    fontVariant: [hyphenated ? 'proportional-nums' : 'tabular-nums'],
    lineHeight: lineHeights[size] * browserTextScale,
    color: colors[color],
    textAlign: align,
  };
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
