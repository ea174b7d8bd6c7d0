import { DRAWN_PAGE_ID } from '~/lib/drawn-page-ids';
import { type ColorName, type Colors, palettes } from '~/lib/theme';

/** Each font's address in the web export, by family. The build fills it in. */
declare const FONT_URLS: Record<string, string>;

export const LIGHT: Colors = { ...palettes.light };
const names = Object.keys(LIGHT) as ColorName[];

// The server cannot know the reader's theme, so screens are drawn in variables that follow it.
for (const name of names) palettes.light[name] = `var(--${name})`;

const variables = (colors: Colors): string =>
  `#${DRAWN_PAGE_ID}{${names.map(name => `--${name}:${colors[name]}`).join(';')}}`;

const fontFaces = Object.entries(FONT_URLS).map(([family, url]) => {
  const display = family === 'Ionicons' ? 'block' : 'swap';
  return `@font-face{font-family:"${family}";src:url("${url}");font-display:${display}}`;
});

export const PAGE_CSS = [
  ...fontFaces,
  `#${DRAWN_PAGE_ID}{position:fixed;inset:0;z-index:1;display:flex}`,
  variables(LIGHT),
  `@media (prefers-color-scheme:dark){${variables(palettes.dark)}}`,
].join('');
