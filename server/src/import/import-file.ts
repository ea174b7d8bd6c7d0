import { EVENT_STATUSES, type EventStatus } from '@autocross/rules/event';
import type { EventDetails } from '../sport/event';
import type { ResultStore } from '../store/result-store';
import { giveWay } from '../pacer';
import type { EventRecord } from '../store/store-event';
import type { Services } from '../services';
import { eventDetails } from './event-details';
import { readEventRecord } from '../store/event-record';
import { baseName } from './file-name';
import {
  checkGivenStatus,
  type GivenDetails,
  lastingDetails,
  soundsLikePractice,
} from '../sport/given-details';
import { fingerprintOf, sameWords } from './likeness';
import type { ParsedEvent } from '../sport/parsed-event';
import { printable } from '../sport/printable';
import { readEvent } from './read-event';
import { type Recognition, recogniseEvent } from './same-event';
import { saveEvent } from '../corrections/save-event';

export interface Upload {
  fileName: string;
  bytes: Buffer;
  given?: GivenDetails;
  /** The event that this file is for, where the operator says so. */
  replace?: number;
  /** Stores nothing where the file is another version of a stored event, and reports it `held`. */
  hold?: boolean;
}

export const IMPORT_OUTCOMES = ['added', 'replaced', 'unchanged', 'held'] as const;

export interface ImportReport {
  outcome: (typeof IMPORT_OUTCOMES)[number];
  eventId: number;
  name: string;
  date: string;
  status: EventStatus;
  results: number;
  warnings: string[];
}

function sameDetails(a: EventDetails, b: EventDetails): boolean {
  return (
    (['name', 'locationName', 'region'] as const).every(key => sameWords(a[key], b[key])) &&
    (['date', 'endDate', 'level', 'rated', 'status'] as const).every(key => a[key] === b[key])
  );
}

const stageOf = ({ status }: EventDetails): number => EVENT_STATUSES.indexOf(status);

function noticesOf(record: EventRecord, { namesake }: Recognition): string[] {
  const practice = record.given.rated === undefined && soundsLikePractice(record.name);
  return [
    namesake && `Event ${namesake.id} has the same name and date but other results. Both are kept.`,
    practice &&
      'Its name says that it is practice, so it is not rated. Give --rated if it should be.',
  ].filter(notice => typeof notice === 'string');
}

async function importParsed(
  store: ResultStore,
  parsed: ParsedEvent,
  { fileName, given: told = {}, replace, hold }: Upload,
): Promise<ImportReport> {
  const { classes } = parsed;
  const source = {
    sourceFile: printable(baseName(fileName)),
    sourceFormat: parsed.format,
    sourceName: parsed.name,
    sourceDate: parsed.date,
    fingerprint: fingerprintOf(classes),
  };
  const recognition: Recognition =
    replace === undefined
      ? await recogniseEvent(store, {
          ...eventDetails(parsed, source.sourceFile, told),
          ...source,
          classes,
        })
      : { same: { ...(await readEventRecord(store.db, replace)), deleted: false } };
  const { same } = recognition;
  const known = same?.deleted ? undefined : same;
  const given = { ...known?.given, ...told };
  const record = {
    ...eventDetails(parsed, source.sourceFile, given, known),
    ...source,
    given: lastingDetails(given),
    id: same?.id ?? store.lastEventId + 1,
    edition: (same?.edition ?? 0) + 1,
  };
  const report = (
    outcome: ImportReport['outcome'],
    { id, name, date, status }: EventRecord,
    warnings: string[] = [],
  ): ImportReport => {
    const results = classes.reduce((sum, { entries }) => sum + entries.length, 0);
    return { outcome, eventId: id, name, date, status, results, warnings };
  };

  if (known) {
    const sameResults = known.fingerprint === source.fingerprint;
    // A live page that the operator marked final stays final.
    if (sameResults && !told.status && known.status === 'final') record.status = 'final';
    const asTold = Object.entries(told).every(
      ([key, value]) => known[key as keyof GivenDetails] === value,
    );
    if (sameResults && asTold && sameDetails(known, record)) return report('unchanged', known);
    if (hold && stageOf(record) <= stageOf(known)) return report('held', known);
    if (replace === undefined && stageOf(record) < stageOf(known)) {
      return report('unchanged', known, [
        `Event ${known.id} already has ${known.status} results, which stay. ` +
          `Give --replace ${known.id} to use this file all the same.`,
      ]);
    }
  }

  await giveWay();
  const scoring = await saveEvent(store, record, classes);
  const warnings = [...parsed.warnings, ...scoring, ...noticesOf(record, recognition)];
  return report(known ? 'replaced' : 'added', record, warnings);
}

/** Stores one file's event, which readers see after `publisher.publish()`. Throws `FileRefusal`. */
export async function importFile(
  { publisher }: Pick<Services, 'publisher'>,
  upload: Upload,
): Promise<ImportReport> {
  const parsed = await readEvent(upload.bytes);
  checkGivenStatus(upload.given ?? {}, parsed.classes);
  // A championship's file takes a while to read, so waiting requests go before it is stored.
  await giveWay();
  return publisher.write(store => importParsed(store, parsed, upload));
}
