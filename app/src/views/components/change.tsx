import type { ReactElement } from 'react';
import { formatSigned } from '~/lib/format';
import { Text, type TextProps } from './text';

interface Props extends TextProps {
  value: number | null | undefined;
  decimals?: number;
}

/** A rise in green or a fall in red, with its sign. Nothing without a value. */
export function Change({ value, decimals = 0, size = 14, ...rest }: Props): ReactElement | null {
  if (value === null || value === undefined) return null;
  const shown = formatSigned(value, decimals);
  const color = shown.startsWith('0') ? 'quiet' : value > 0 ? 'rise' : 'fall';
  return (
    <Text size={size} color={color} bold {...rest}>
      {shown}
    </Text>
  );
}
