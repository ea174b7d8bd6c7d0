import { type ColorName, palettes } from './theme';

function luminance(hex: string) {
  const [r, g, b] = [1, 3, 5].map(at => {
    const level = parseInt(hex.slice(at, at + 2), 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r! + 0.7152 * g! + 0.0722 * b!;
}

const inks: ColorName[] = ['text', 'quiet', 'accent', 'link', 'rise', 'fall', 'trophy'];
const grounds: ColorName[] = ['ground', 'surface', 'tint'];
const pairs: [ColorName, ColorName][] = [
  ...inks.flatMap(ink => grounds.map((ground): [ColorName, ColorName] => [ink, ground])),
  ['onBrand', 'brand'],
  ['onBrand', 'danger'],
];

test.each(['light', 'dark'] as const)('%s text has a contrast of 4.5 on every ground', scheme => {
  const faint = pairs.filter(pair => {
    const levels = pair.map(name => luminance(palettes[scheme][name]) + 0.05);
    return Math.max(...levels) / Math.min(...levels) < 4.5;
  });
  expect(faint).toEqual([]);
});
