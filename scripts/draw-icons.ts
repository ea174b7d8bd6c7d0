// Draws the app's icon, a cone with the line that a car takes around it, in each size that is needed.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from '../e2e/support/chromium';

const ORANGE = '#C2410C';

const mark = `
  <path d="M13 79 C44 92 91 84 89 66 C88 59 80 56 72 55" fill="none" stroke="#fff"
    stroke-opacity=".55" stroke-width="4" stroke-linecap="round"/>
  <g fill="#fff">
    <path d="M47.5 16 h5 q2 0 2.6 2 L59 32 H41 L44.9 18 q.6 -2 2.6 -2 Z"/>
    <path d="M39 39 H61 L63.6 48 H36.4 Z"/>
    <path d="M34.4 55 H65.6 L69 67 H31 Z"/>
    <rect x="23" y="66" width="54" height="7" rx="2.5"/>
  </g>`;

/** `margin` is the room around the mark, in hundredths of its size. */
function drawing(margin: number, ground?: string): string {
  const size = 100 + 2 * margin;
  const box = `x="${-margin}" y="${-margin}" width="${size}" height="${size}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${size} ${size}">${
    ground ? `<rect ${box} fill="${ground}"/>` : ''
  }${mark}\n</svg>\n`;
}

const pictures = [
  { file: 'assets/images/icon.png', size: 1024, svg: drawing(6, ORANGE) },
  // Android masks all but the middle of an adaptive icon, and of the splash.
  { file: 'assets/images/mark.png', size: 1024, svg: drawing(34) },
  { file: 'public/icon.png', size: 512, svg: drawing(6, ORANGE) },
  // A browser loads this again for each screen, and an SVG would hold the screen up.
  { file: 'public/favicon.png', size: 48, svg: drawing(0, ORANGE) },
];

const app = join(import.meta.dirname, '../app');
writeFileSync(join(app, 'public/icon.svg'), drawing(0, ORANGE));
const browser = await chromium.launch(launchOptions);
for (const { file, size, svg } of pictures) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0">${svg}</body>`);
  await page.screenshot({ path: join(app, file), omitBackground: true });
}
await browser.close();
