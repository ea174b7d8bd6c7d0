import type { ReactElement } from 'react';
import { type Colors, fonts } from '~/lib/theme';
import { FrozenWhenCovered } from './frozen-when-covered';

/** What the tabs and the stack have in common. */
export const sharedOptions = (colors: Colors) =>
  ({
    freezeOnBlur: true,
    headerStyle: { backgroundColor: colors.brand },
    headerTintColor: colors.onBrand,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily: fonts.bold, fontSize: 18, fontWeight: 'normal' },
    headerShadowVisible: false,
  }) as const;

export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return <FrozenWhenCovered>{children}</FrozenWhenCovered>;
}
