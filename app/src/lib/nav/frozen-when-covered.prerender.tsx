import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** The server draws only the screen in view. */
export function FrozenWhenCovered({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() ? children : null;
}

export function useFreezeHold(): void {}
