import { hasTimes } from '../../../sport/parsed-event';
import { FileRefusal } from '../../../sport/refusal';
import { fieldColumns, runLabelOf } from '../labels';
import { refusalAt, type Row } from '../table/table';
import type { Layout } from './layouts';
import type { Listing } from './listings';
import { isTime } from './shapes';

// Tables that would read as results by class, and are not.

const POINTS_LABEL = /points|pts/;
const EVENT_LABEL = /^(event|evt|round|rd|e)(no)?\d+/;
const RANKING_TITLE = /\b(pax|raw|index(ed)?)( times?)? (results|rank|standings|order)/i;

/** Its Total is points, which would read as times. A points column beside real times is harmless. */
export function refusePointsTable({ labels }: Layout): void {
  const namesTimes = labels.some(
    label => /time|^best(run|raw|lap)?$/.test(label) || runLabelOf(label),
  );
  const { total, time } = fieldColumns(labels);
  const hasPoints =
    labels.some(label => EVENT_LABEL.test(label)) ||
    ((total ?? time) === undefined && labels.some(label => POINTS_LABEL.test(label)));
  if (hasPoints && !namesTimes) {
    throw new FileRefusal(
      "This is a season points table. Import each event's results by class instead.",
    );
  }
}

/** A small table of fastest times must not pass for the event whose results have no header. */
export function refuseUnreadRows(unread: readonly Row[], listings: readonly Listing[]): void {
  const timed = unread.filter(
    ({ cells }) => cells.filter(Boolean).length > 2 && cells.some(isTime),
  );
  if (timed.length * 3 > listings.length) {
    throw refusalAt(
      timed[0]!,
      'these results have no header. Put one above them, with a Driver column.',
    );
  }
}

export function refuseUnfitListings(header: Row, listings: readonly Listing[]): void {
  if (listings.length > 0 && listings.every(({ classText, heading }) => !classText && !heading)) {
    throw refusalAt(header, 'there is no Class column. Results are imported by class.');
  }
  const [first] = listings;
  const named = listings.filter(({ row, classText }) => classText && row.cells.includes(classText));
  const isMerged = named.length > 0 && named.length * 2 < listings.length;
  if (isMerged && !first!.classText && !first!.heading) {
    throw refusalAt(
      first!.row,
      'the row has no class. Put each class on the first of its rows, or on all.',
    );
  }
  const entries = listings.map(({ entry }) => entry);
  if (!entries.some(hasTimes) && entries.some(({ position }) => position !== null)) {
    throw refusalAt(header, 'there are places but no times. Add a Total column, or Run columns.');
  }
}

/** A ranking does not show which entries were scored together, nor always whether on index. */
export function refuseRanking(titles: string, listings: readonly Listing[]): void {
  const headings = new Set(listings.map(({ heading }) => heading));
  const hasRuns = listings.some(({ entry }) => entry.runs.length > 0);
  const classes = new Set(listings.map(({ classText }) => classText));
  const changes = listings.filter(({ classText }, at) => classText !== listings[at - 1]?.classText);
  const isByClass = changes.length === classes.size;
  const isRanking = RANKING_TITLE.test(titles) || (!isByClass && /\b(pax|raw)\b/i.test(titles));
  if (isRanking && !hasRuns && headings.size === 1) {
    throw new FileRefusal('This is a ranking of the whole event. Import the results by class.');
  }
}
