import { EVENT_STATUSES, seasonOf } from '@autocross/rules/event';
import type { EventDetails } from '../archive/archive';
import type { Ledger } from '../archive/ledger';
import { giveWay } from '../archive/pacer';
import { type EventRecord, storeEvent } from '../archive/store-event';
import { indexLookup } from '../class-index/season-index';
import type { Services } from '../services';
import { eventDetails, soundsLikePractice } from './event-details';
import { readEventRecord } from './event-record';
import type { GivenDetails } from './given-details';
import { fingerprintOf, sameWords } from './likeness';
import type { ParsedEvent } from './parsed-event';
import { printable } from './printable';
import { readEvent } from './read-event';
import { recogniseEvent } from './same-event';
import { scoreEvent } from './score-event';

export interface Upload {
  fileName: string;
  bytes: Buffer;
  given?: GivenDetails;
  /** The event that this file is for, where the operator says so. */
  replace?: number;
}

export const IMPORT_OUTCOMES = ['added', 'replaced', 'unchanged'] as const;

export interface ImportReport {
  outcome: (typeof IMPORT_OUTCOMES)[number];
  eventId: number;
  name: string;
  date: string;
  results: number;
  warnings: string[];
}

function sameDetails(a: EventDetails, b: EventDetails): boolean {
  return (
    (['name', 'locationName', 'region'] as const).every(key => sameWords(a[key], b[key])) &&
    (['date', 'endDate', 'level', 'rated', 'status'] as const).every(key => a[key] === b[key])
  );
}

async function importParsed(
  ledger: Ledger,
  parsed: ParsedEvent,
  upload: Upload,
): Promise<ImportReport> {
  const { classes } = parsed;
  const source = {
    sourceFile: printable(upload.fileName.split(/[\\/]/).at(-1) ?? ''),
    sourceFormat: parsed.format,
    sourceName: parsed.name,
    sourceDate: parsed.date,
    fingerprint: fingerprintOf(classes),
  };
  const { same, namesake } =
    upload.replace === undefined
      ? await recogniseEvent(ledger, {
          ...eventDetails(parsed, source.sourceFile, upload.given ?? {}),
          ...source,
          classes,
        })
      : { same: { ...(await readEventRecord(ledger.db, upload.replace)), deleted: false } };
  const known = same?.deleted ? undefined : same;
  const given = { ...known?.given, ...upload.given };
  const details = eventDetails(parsed, source.sourceFile, given, known);
  const report = (
    outcome: ImportReport['outcome'],
    { id, name, date }: EventRecord,
    warnings: string[],
  ): ImportReport => {
    const results = classes.reduce((sum, { entries }) => sum + entries.length, 0);
    return { outcome, eventId: id, name, date, results, warnings };
  };

  if (
    known &&
    upload.replace === undefined &&
    EVENT_STATUSES.indexOf(known.status) > EVENT_STATUSES.indexOf(details.status)
  ) {
    return report('unchanged', known, [
      `Event ${known.id} already has ${known.status} results, which stay.`,
    ]);
  }
  const record = {
    ...details,
    ...source,
    given,
    id: same?.id ?? ledger.lastEventId + 1,
    edition: (same?.edition ?? 0) + 1,
  };
  const told = Object.entries(upload.given ?? {}).every(
    ([key, value]) => known?.[key as keyof GivenDetails] === value,
  );
  if (known?.fingerprint === source.fingerprint && sameDetails(known, details) && told) {
    return report('unchanged', known, []);
  }

  await giveWay();
  const scored = scoreEvent(classes, await indexLookup(ledger.db, seasonOf(details.date)));
  await storeEvent(ledger, record, scored.classes);
  const warnings = [...parsed.warnings, ...scored.warnings];
  if (namesake)
    warnings.push(
      `Event ${namesake.id} has the same name and date but other results. Both are kept.`,
    );
  if (given.rated === undefined && soundsLikePractice(details.name)) {
    warnings.push(
      'Its name says that it is practice, so it is not rated. Give --rated if it should be.',
    );
  }
  return report(known ? 'replaced' : 'added', record, warnings);
}

/** Stores one file's event, which readers see after `archive.publish()`. Throws `FileRefusal`. */
export async function importFile(
  { archive }: Pick<Services, 'archive'>,
  upload: Upload,
): Promise<ImportReport> {
  const parsed = await readEvent(upload.bytes);
  // A championship's file takes a while to read, so waiting requests go before it is stored.
  await giveWay();
  return archive.write(ledger => importParsed(ledger, parsed, upload));
}
