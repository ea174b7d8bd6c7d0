import { formatTime } from '@autocross/rules/time';
import { type Edition, nextEditions, scoreReprint } from '../../corrections/save-event';
import type { Database } from '../../db/database';
import { giveWay } from '../../give-way';
import type { EventDetails } from '../../sport/event';
import { hasTimes } from '../../sport/parsed-event';
import type { ScoredClass, ScoredResult } from '../../sport/scored-event';
import { type Draft, isChanged } from './draft';
import { entrantKey } from './overlap';

const MOST_CHANGES = 200;

const DETAILS: Record<keyof EventDetails, string> = {
  name: 'Name',
  date: 'Date',
  endDate: 'Last day',
  locationName: 'Location',
  region: 'Region',
  level: 'Level',
  rated: 'Rated',
  status: 'Status',
};

interface Row {
  who: string;
  result: ScoredResult;
}

function rowsOf(classes: readonly ScoredClass[]): Map<string, Row> {
  const rows = new Map<string, Row>();
  for (const { code, results } of classes) {
    for (const result of results) {
      let key = `${code} ${entrantKey(result.printed)}`;
      while (rows.has(key)) key += '+';
      rows.set(key, { who: `Class ${code}, ${result.printed.name}`, result });
    }
  }
  return rows;
}

function standingOf({ printed, status, position, timeMs, paxMs, trophy }: ScoredResult): string {
  if (!hasTimes(printed) && !printed.status) return 'no time';
  const ms = timeMs ?? paxMs;
  const time = ms === null ? status.toUpperCase() : formatTime(ms);
  return `${position === null ? '' : `place ${position}, `}${time}${trophy ? ', trophy' : ''}`;
}

function changeOf(before: ScoredResult | undefined, after: ScoredResult): string | null {
  if (!before) return `added (${standingOf(after)})`;
  const [was, is] = [standingOf(before), standingOf(after)];
  if (was !== is) return `${was} becomes ${is}`;
  const differs = (key: keyof ScoredResult['printed']): boolean =>
    JSON.stringify(before.printed[key]) !== JSON.stringify(after.printed[key]);
  if (differs('runs')) return 'other runs';
  if (before.paxMs !== after.paxMs) return 'another PAX time';
  return (['name', 'car', 'number', 'carClass', 'town', 'region', 'memberNumber'] as const).some(
    differs,
  )
    ? 'other details of the driver or car'
    : null;
}

/** What differs between two editions of an event, a line each. */
function changesBetween(before: Edition, after: Edition): string[] {
  const changes = Object.entries(DETAILS).flatMap(([key, label]) => {
    const [was, is] = [before, after].map(({ record }) => record[key as keyof EventDetails]);
    return was === is ? [] : `${label}: ${was === '' ? 'none' : was} becomes ${is}`;
  });
  const [had, has] = [rowsOf(before.classes), rowsOf(after.classes)];
  for (const [key, { who, result }] of has) {
    const change = changeOf(had.get(key)?.result, result);
    if (change) changes.push(`${who}: ${change}`);
  }
  for (const [key, { who }] of had) if (!has.has(key)) changes.push(`${who}: removed`);
  const more = changes.length - MOST_CHANGES;
  return more > 0 ? [...changes.slice(0, MOST_CHANGES), `${more} more changes`] : changes;
}

/** The changes and warnings that concern a whole event, and not one of its files. */
export interface EventNotes {
  changes: string[];
  warnings: string[];
}

/**
 * The next edition of each draft that changes its event, which is not yet stored. What is new in
 * each goes into `notes`, as readers would see it: with the operator's edits.
 */
export async function editionsOf(
  db: Database,
  drafts: readonly Draft[],
  notes: Map<Draft, EventNotes>,
): Promise<Edition[]> {
  const changed = drafts.filter(isChanged);
  const editions = await nextEditions(db, changed);
  for (const [at, draft] of changed.entries()) {
    const edition = editions[at]!;
    notes.set(draft, { changes: await changesTo(db, draft, edition), warnings: edition.warnings });
  }
  return editions;
}

async function changesTo(db: Database, { stored }: Draft, next: Edition): Promise<string[]> {
  if (!stored || !next.reprint) return [];
  const printed = next.reprint.before.printed;
  const standing = await scoreReprint(db, stored.record, { ...next.reprint, printed });
  await giveWay();
  return changesBetween(standing, next);
}

/** What storing the drafts would change. */
export async function describeDrafts(
  db: Database,
  drafts: readonly Draft[],
): Promise<Map<Draft, EventNotes>> {
  const notes = new Map<Draft, EventNotes>();
  for (const draft of drafts) await editionsOf(db, [draft], notes);
  return notes;
}
