// Cuts the phones' fonts, of 340 KB and more each, down to what a browser needs.
import { createHash } from 'node:crypto';
import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import subsetFont from 'subset-font';
import { ICON_NAMES } from '../app/src/lib/icon-names';
import { APP_DIR } from './expo';

const appRequire = createRequire(join(APP_DIR, 'package.json'));
const ICONS = '@react-native-vector-icons/ionicons';
const INTER = {
  'Inter-Regular': '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  'Inter-SemiBold': '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};

/** As in CSS. The second is fetched only by a page that uses it, and other scripts get the system's font. */
const LATIN = 'U+20-FF,U+2010-2026,U+2190-2193,U+2212';
const MORE_LATIN = 'U+100-24F,U+2B9-2BC,U+300-36F,U+1E00-1EFF';
/** Kerning, accents, and figures of equal and of natural width. */
const FEATURES = ['kern', 'calt', 'ccmp', 'mark', 'mkmk', 'tnum', 'pnum'];

interface Face {
  family: string;
  file: string;
  characters: string;
  /** The rest of its `@font-face` rule. */
  css: string;
  isNeededAtOnce: boolean;
}

function charactersIn(range: string): string {
  const points = range.split(',').flatMap(part => {
    const [from = 0, to = from] = part.match(/[0-9A-F]+/g)!.map(hex => parseInt(hex, 16));
    return Array.from({ length: to - from + 1 }, (_, at) => from + at);
  });
  return String.fromCodePoint(...points);
}

/** Writes the face into the export, and gives the page's tags for it. */
async function addFace(dist: string, face: Face): Promise<string> {
  const { family, file, characters, css } = face;
  const font = await subsetFont(readFileSync(appRequire.resolve(file)), characters, {
    targetFormat: 'woff2',
    keepFeatures: FEATURES,
    noHinting: true,
  });
  const url = `/assets/${family}.${createHash('md5').update(font).digest('hex')}.woff2`;
  writeFileSync(join(dist, url), font);
  const rule = `@font-face{font-family:${family};src:url(${url});${css}}`;
  const preload = `<link rel="preload" as="font" crossorigin href="${url}">`;
  return `${face.isNeededAtOnce ? preload : ''}<style>${rule}</style>`;
}

export async function buildFonts(dist: string): Promise<void> {
  const glyphs = appRequire(`${ICONS}/glyphmaps/Ionicons.json`) as Record<string, number>;
  const icons = String.fromCodePoint(...ICON_NAMES.map(name => glyphs[name]!));
  const faces: Face[] = [
    ...Object.entries(INTER).flatMap(([family, file]) =>
      [LATIN, MORE_LATIN].map(range => ({
        family,
        file,
        characters: charactersIn(range),
        css: `font-display:swap;unicode-range:${range}`,
        isNeededAtOnce: range === LATIN,
      })),
    ),
    {
      family: 'Ionicons',
      file: `${ICONS}/fonts/Ionicons.ttf`,
      characters: icons,
      css: 'font-display:block',
      isNeededAtOnce: true,
    },
  ];
  mkdirSync(join(dist, 'assets'), { recursive: true });
  const tags = await Promise.all(faces.map(face => addFace(dist, face)));
  const page = join(dist, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${tags.join('')}</head>`));

  // The server draws a driver's card in the whole fonts.
  for (const file of Object.values(INTER))
    cpSync(appRequire.resolve(file), join(dist, '.prerender', basename(file)));
}
