import { useColorScheme, useWindowDimensions } from 'react-native';
import { browserTextScale, type Colors, palettes } from '~/lib/theme';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

const light: Theme = { colors: palettes.light, isDark: false };
const dark: Theme = { colors: palettes.dark, isDark: true };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? dark : light;
}

/** How much the reader has enlarged text: 2 at 200%. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * browserTextScale;
}

/** True when text is so large that things set side by side should stack. */
export function useLargeText(): boolean {
  return useTextScale() > 1.35;
}
