import type { Page } from '../page';

/** Wordings that AXWare prints and a club's own table does not. A mention of its name is not one. */
const OWN_WORDING = new RegExp(
  [
    /^timing by:? axware/,
    /^live results - generated:/,
    /^results - active heat/,
    /^heat assignments - total registered/,
    /^total registered: ?\d+, with times/,
    /^top times of day$/,
    /^run \d+\.\.$/,
    /['’][ -]*total entries: ?\d/,
    /^final results, .* - /,
  ]
    .map(({ source }) => source)
    .join('|'),
  'i',
);
const REPORT = /^(final|summary|pax time|final raw time) results$/i;
const TITLE = /(^| )- #\d+ - /;

export function isAxwarePage({ rows, notes }: Page): boolean {
  const prints = (pattern: RegExp): boolean =>
    rows.some(({ cells }) => cells.some(({ text }) => pattern.test(text)));
  return (
    prints(OWN_WORDING) ||
    (prints(REPORT) && prints(TITLE)) ||
    notes.some(note => /\baxware\b/i.test(note))
  );
}
