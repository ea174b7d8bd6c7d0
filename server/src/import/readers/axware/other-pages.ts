import { FileRefusal } from '../../../sport/refusal';
import type { Columns } from './columns';

const PAGE_TO_USE =
  'Import the event\'s "Final Results" page by class instead; its name usually ends in _fin.htm.';

interface OtherPage {
  what: string;
  title: RegExp;
  /** For a page saved without its title. */
  hasColumns(header: Columns): boolean;
}

const ranksEveryone = ({ labels, runs }: Columns): boolean =>
  runs.length === 0 &&
  labels.some(label => /^(from 1st|from first|row #|pax pos|raw pos)$/.test(label));

const OTHER_PAGES: OtherPage[] = [
  {
    what: 'a raw time ranking',
    title: /^(final |live )?raw( times?)? (results|standings)/i,
    hasColumns: header => ranksEveryone(header) && header.labels.includes('raw time'),
  },
  {
    what: 'a PAX ranking',
    title: /^(final |live )?(pax|index|indexed)( times?)? (results|standings)/i,
    hasColumns: header => ranksEveryone(header) || header.labels[0] === 'pax pos',
  },
  {
    what: 'a list of heats or work assignments',
    title: /^(heat|work|worker) assignments|^run ?\/ ?work order/i,
    hasColumns: () => false,
  },
  {
    what: 'a season points table',
    title: /^(\d{4} )?(season|series|championship|year[- ]end) (points|standings)( standings)?$/i,
    hasColumns: ({ labels, runs }) =>
      runs.length === 0 &&
      labels.some(label => /\b(points|pts)\b|^(event|evt) (# )?\d/.test(label)),
  },
];

/** AXWare's other reports look much like class results, and would give wrong places and wins. */
export function refuseOtherPages(titleLines: string[], headers: Columns[]): void {
  const header = headers.find(({ runs }) => runs.length > 1) ?? headers[0];
  // A club's web page may link to all of these above the results, so the report's own title wins.
  const lines = titleLines.slice(
    titleLines.findLastIndex(line => /^(final|live) results/i.test(line)) + 1,
  );
  const other =
    OTHER_PAGES.find(({ title }) => lines.some(line => title.test(line))) ??
    OTHER_PAGES.find(page => header && page.hasColumns(header));
  if (other)
    throw new FileRefusal(`This page is ${other.what}, not results by class. ${PAGE_TO_USE}`);
}

export function noResultsRefusal(): FileRefusal {
  return new FileRefusal(`This page has no table of drivers and times. ${PAGE_TO_USE}`);
}
