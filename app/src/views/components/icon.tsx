import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { useTheme } from '~/hooks/use-theme';
import type { ICON_NAMES } from '~/lib/icon-names';
import type { ColorName } from '~/lib/theme';

export type IconName = (typeof ICON_NAMES)[number];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** What the icon means. Without one it is decoration, which screen readers skip. */
  label?: string;
}

export function Icon({ name, size = 20, color = 'quiet', label }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
    />
  );
}
