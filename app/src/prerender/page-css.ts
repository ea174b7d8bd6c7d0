import { DRAWN_PAGE_ID } from '~/lib/drawn-page-ids';
import { type ColorName, type Colors, palettes } from '~/lib/theme';
import { AROUND } from '~/views/components/rating-chart/use-width';
import { PHONE } from './draw-screen';

export const LIGHT: Colors = { ...palettes.light };
const names = Object.keys(LIGHT) as ColorName[];

// The server cannot know the reader's theme, so screens are drawn in variables that follow it.
for (const name of names) palettes.light[name] = `var(--${name})`;

const variables = (colors: Colors): string =>
  `#${DRAWN_PAGE_ID}{${names.map(name => `--${name}:${colors[name]}`).join(';')}}`;

// Nor can it know the width. The chart is stretched to fit, and its words and rings squeezed back.
const CHART = `#${DRAWN_PAGE_ID} [role=slider]`;
// CSS has no division of lengths that every browser reads.
const SQUEEZE = `tan(atan2(${PHONE.width - AROUND}px,100cqw))`;
const chartRules = [
  `${CHART}{container-type:inline-size}`,
  `${CHART} svg{width:100%;overflow:visible}`,
  `${CHART} :is(path,line){vector-effect:non-scaling-stroke}`,
  `${CHART} :is(text,circle){transform-box:fill-box;transform-origin:center;scale:${SQUEEZE} 1}`,
  `${CHART} [text-anchor=end]{transform-origin:75%}`,
];

export const PAGE_CSS = [
  ...chartRules,
  `#${DRAWN_PAGE_ID}{position:fixed;inset:0;z-index:1;display:flex}`,
  variables(LIGHT),
  `@media (prefers-color-scheme:dark){${variables(palettes.dark)}}`,
].join('');
