import type { ParsedEvent } from '../../../sport/parsed-event';
import { levelNamedIn } from '../named-level';
import { usDatesIn } from '../us-dates';

type Title = Pick<ParsedEvent, 'name' | 'date' | 'endDate' | 'locationName' | 'region' | 'level'>;

const REPORT = /^.*\bresults\b(?: (?:from|for|of)(?: the)?)?/i;
const FROM_DATE =
  /(\d+[-/]\d+[-/]\d+|\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.? \d\d?\b).*/i;

/** The lines above a national report's header. */
export function readTitle(lines: readonly string[]): Title {
  const [date = null, endDate = null] = lines.map(usDatesIn).find(dates => dates.length) ?? [];
  const name = lines
    .map(line => line.replace(REPORT, '').replace(FROM_DATE, ''))
    .map(line => line.replace(/^[\s:–-]+|[\s,–-]+$/g, ''))
    .find(line => line && !/^www\./i.test(line));
  const level = levelNamedIn(name ?? '');
  return {
    name: name ?? null,
    date,
    endDate: endDate === date ? null : endDate,
    locationName: null,
    region: level && level !== 'local' && level !== 'regional' ? 'SCCA' : null,
    level,
  };
}
