import { createContext, use, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { browserTextScale, type Colors, palettes } from '~/lib/theme';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  textScale: number;
}

export const ThemeContext = createContext<Theme>({
  colors: palettes.light,
  isDark: false,
  textScale: 1,
});

/** For the one provider. A listener in every piece of text would slow each screen's opening. */
export function useDeviceTheme(): Theme {
  const isDark = useColorScheme() === 'dark';
  const textScale = useWindowDimensions().fontScale * browserTextScale;
  return useMemo(
    () => ({ colors: isDark ? palettes.dark : palettes.light, isDark, textScale }),
    [isDark, textScale],
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** How much the reader has enlarged text: 2 at 200%. */
export function useTextScale(): number {
  return useTheme().textScale;
}

/** True when text is so large that things set side by side should stack. */
export function useLargeText(): boolean {
  return useTextScale() > 1.35;
}
