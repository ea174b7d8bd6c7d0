import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

/**
 * A covered list has no height in a browser, and would mount every row to fill it. Phones freeze
 * their own screens, after the transition, through `freezeOnBlur`.
 */
export function FrozenWhenCovered({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  return <Freeze freeze={Platform.OS === 'web' && !focused}>{children}</Freeze>;
}
