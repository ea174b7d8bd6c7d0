import { degrees, PDFDocument, StandardFonts } from 'pdf-lib';

const SIZE = 8;
const LINE = 12;
const RISES: Record<string, number> = { '~': 2.5, _: -1 };

type Words = [number, string][];
type Line = string | Words;

/**
 * A PDF with a page for each list of lines. A line is `[x, text]` pairs, or one text at the margin.
 * Text that begins with `~` is struck through, and with `_` underlined.
 */
export async function pdfOf(pages: Line[][], { sideways = false } = {}) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (const lines of pages) {
    const page = document.addPage([792, 792]);
    if (sideways) page.setRotation(degrees(90));
    // Drawn from the bottom up, since drawing order is not reading order.
    for (const [row, line] of [...lines.entries()].reverse()) {
      const top = 40 + row * LINE;
      for (const [x, marked] of typeof line === 'string' ? [[20, line] as const] : line) {
        const text = marked.replace(/^[~_]/, '');
        const at = sideways ? { x: top, y: x, rotate: degrees(90) } : { x, y: 792 - top };
        page.drawText(text, { ...at, font, size: SIZE });
        const rise = RISES[marked.charAt(0)];
        const width = font.widthOfTextAtSize(text, SIZE);
        if (rise) page.drawRectangle({ x, y: 792 - top + rise, width, height: 0.5 });
      }
    }
  }
  return Buffer.from(await document.save());
}

const RUNS_AT = 290;
const runsAt = (runs: string[]): Words => runs.map((run, at) => [RUNS_AT + 45 * at, run]);

interface ProntoEntry {
  lead: string;
  name: string;
  left: string[];
  right: string[];
  score: string;
  under?: string;
  carClass?: string;
}

/** The two lines of an entry in Pronto's class results. */
export function prontoEntry({
  lead,
  name,
  left,
  right,
  score,
  under = '',
  carClass = '',
}: ProntoEntry) {
  const filled = (line: Words) => line.filter(([, text]) => text);
  return [
    filled([
      [20, lead],
      [60, name],
      [146, '2019 Mazda MX-5'],
      [249, 'Falken'],
      ...runsAt(left),
      [555, score],
    ]),
    filled([
      [20, carClass],
      [60, 'Lakeside, OH'],
      [146, 'Team 42'],
      ...runsAt(right),
      [553, under],
    ]),
  ];
}

export function prontoPage(
  title: string,
  lines: Line[],
  courses = 'Top Left, Bottom Right',
): Line[] {
  return [
    'Results',
    title,
    '05/06/2023 - 05/07/2023',
    [
      [20, 'Pos'],
      [40, 'Nb'],
      [60, "Driver's name"],
      [134, 'Car, Sponsor'],
      [237, 'Tire Mfg'],
      [RUNS_AT, courses],
      [553, 'Score'],
    ],
    ...lines,
    [
      [20, '5/9/2023 5:13:50PM'],
      [260, 'Pronto Timing System'],
      [520, 'Page 1 of 2'],
    ],
  ];
}
