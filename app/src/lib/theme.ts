import { Platform, type TextStyle } from 'react-native';

export { type ColorName, type Colors, palettes } from '@autocross/rules/palettes';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = 8;
export const TARGET = 44;
export const COLUMN_WIDTH = 640;
export const SHADOW = '0 2px 10px rgba(0, 0, 0, 0.28)';

export type TextSize = 12 | 14 | 16 | 20 | 28 | 40;

const isWeb = Platform.OS === 'web';
const fallback = isWeb ? ', system-ui, sans-serif' : '';
export const fonts = { regular: `Inter-Regular${fallback}`, bold: `Inter-SemiBold${fallback}` };

/** Phones enlarge text by themselves. In a browser we follow the reader's font size setting. */
export const browserTextScale =
  isWeb && typeof document !== 'undefined'
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16
    : 1;

/** The font of `Text`, for what cannot be one, such as an input. */
export function typeStyle(size: TextSize, bold = false): TextStyle {
  return {
    fontFamily: bold ? fonts.bold : fonts.regular,
    fontSize: size * browserTextScale,
  };
}
