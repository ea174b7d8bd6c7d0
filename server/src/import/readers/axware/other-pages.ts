import { FileRefusal } from '../../../sport/refusal';
import type { Columns } from './columns';
import type { Tables } from './tables';

const PAGE_TO_USE =
  'Import the event\'s "Final Results" page by class instead; its name usually ends in _fin.htm.';

/** An AXWare report that looks much like class results, and would give wrong places and wins. */
export interface OtherPage {
  what: string;
  title: RegExp;
  /** For a page saved without its title. */
  hasColumns(header: Columns): boolean;
  /** A ranking may still show each driver's place in class. */
  isRanking?: boolean;
}

const ranksEveryone = ({ labels, runs }: Columns): boolean =>
  runs.length === 0 && labels.some(label => /^(rowno|paxpos|rawpos)$/.test(label));

const OTHER_PAGES: OtherPage[] = [
  {
    what: 'a raw time ranking',
    title: /^(final |live )?raw( times?)? (results|standings)/i,
    hasColumns: header => ranksEveryone(header) && !header.labels.includes('paxtime'),
    isRanking: true,
  },
  {
    what: 'a PAX ranking',
    title: /^(final |live )?(pax|index|indexed)( times?)? (results|standings)/i,
    hasColumns: header => ranksEveryone(header) || header.labels[0] === 'paxpos',
    isRanking: true,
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
      runs.length === 0 && labels.some(label => /(points|pts)$|^(event|evt)(no)?\d/.test(label)),
  },
];

/** Which other report this is, or undefined for results by class. */
export function otherPageOf(
  pageTitle: string,
  { titleLines, headers }: Tables,
): OtherPage | undefined {
  const header = headers.find(({ runs }) => runs.length > 1) ?? headers[0];
  // A club's web page may link to all of these above the results, so the report's own title wins.
  const all = [pageTitle, ...titleLines];
  const lines = all.slice(
    all.findLastIndex(line => /^(final|live|summary) results/i.test(line)) + 1,
  );
  return (
    OTHER_PAGES.find(({ title }) => lines.some(line => title.test(line))) ??
    OTHER_PAGES.find(page => header && page.hasColumns(header))
  );
}

export function otherPageRefusal({ what }: OtherPage): FileRefusal {
  return new FileRefusal(`This page is ${what}, not results by class. ${PAGE_TO_USE}`);
}

export function noResultsRefusal(): FileRefusal {
  return new FileRefusal(`This page has no table of drivers and times. ${PAGE_TO_USE}`);
}
