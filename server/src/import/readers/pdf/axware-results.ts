import type { ParsedEvent } from '../../../sport/parsed-event';
import { readAxwareRows } from '../axware/read-axware';
import type { PdfReader } from './open-pdf';
import { tableOf } from './table';

const SIGN = /\baxware\b|\btotal entries: ?\d/i;
/** A PDF wraps the count of entries onto a line below, so the quoted name marks the heading. */
const HEADING = /^(\S+ ?[-–] ?)?['‘’].*['‘’]/;
const NOT_RESULTS = /^top (raw |pax )?times?\b/i;

/** AXWare's pages, printed from a browser or a spreadsheet. */
export const axwareResults: PdfReader = {
  claims: ({ lines }) => lines.some(({ text }) => SIGN.test(text)),

  read({ lines }): ParsedEvent {
    const rows = tableOf(lines);
    const headerAt = rows.findIndex(({ kind }) => kind === 'header');
    const endAt = rows.findIndex(({ cells }, at) => at > headerAt && NOT_RESULTS.test(cells[0]!));
    // Below the title, any other text is a page's own header or footer, and does not end a class.
    const printed = rows
      .slice(0, endAt < 0 ? undefined : endAt)
      .filter(({ kind, cells }, at) => kind !== 'text' || at < headerAt || HEADING.test(cells[0]!));
    return { ...readAxwareRows(printed.map(({ cells }) => cells)), format: 'AXWare PDF' };
  },
};
