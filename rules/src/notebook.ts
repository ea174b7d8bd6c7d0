import { z } from 'zod';
import { bestRuns, isTimed, penalisedMs, type Run } from './run';
import { MAX_CONES, MAX_RAW_MS, MIN_RAW_MS, toMs, toSeconds } from './time';

export const CORNERS = ['fl', 'fr', 'rl', 'rr'] as const;
export type Corner = (typeof CORNERS)[number];
export type Corners<T> = Record<Corner, T>;

export function eachCorner<T>(valueAt: (corner: Corner) => T): Corners<T> {
  return { fl: valueAt('fl'), fr: valueAt('fr'), rl: valueAt('rl'), rr: valueAt('rr') };
}

export interface Range {
  min: number;
  max: number;
}

export const RANGES = {
  runNumber: { min: 1, max: 999 },
  rawTime: { min: toSeconds(MIN_RAW_MS), max: toSeconds(MAX_RAW_MS) },
  cones: { min: 0, max: MAX_CONES },
  psi: { min: 0, max: 100 },
  fahrenheit: { min: -40, max: 248 },
  clicks: { min: 0, max: 99 },
} satisfies Record<string, Range>;

export const MAX_LENGTHS = { title: 120, swaybar: 60, notes: 2000 };

/** Of each kind, in one sync request. */
export const MAX_SYNC_RECORDS = 100;

const within = ({ min, max }: Range): z.ZodNumber => z.number().min(min).max(max);

/** A database can store neither NUL nor half of a surrogate pair. */
const text = (maxLength: number): z.ZodString =>
  z
    .string()
    .max(maxLength)
    .refine(value => !/[\0\p{Cs}]/u.test(value), 'Has a character that cannot be stored');

const id = z.uuid().toLowerCase();
const version = { updatedAt: z.iso.datetime({ offset: true }), deleted: z.boolean() };
const pressures = z.object(eachCorner(() => within(RANGES.psi).nullable()));
const temperature = within(RANGES.fahrenheit).nullable();

export const eventDetailsSchema = z.object({
  title: text(MAX_LENGTHS.title).trim().min(1),
  date: z.iso.date(),
  /** One of the imported events, if the driver linked one. */
  eventId: text(40).nullable(),
});

/** In seconds, psi and °F, whatever units the driver reads. */
export const runDetailsSchema = z.object({
  runNumber: within(RANGES.runNumber).int(),
  rawTime: within(RANGES.rawTime).nullable(),
  cones: within(RANGES.cones).int(),
  dnf: z.boolean(),
  pressuresCold: pressures,
  pressuresHot: pressures,
  trackTemp: temperature,
  ambientTemp: temperature,
  swayFront: text(MAX_LENGTHS.swaybar),
  swayRear: text(MAX_LENGTHS.swaybar),
  shocks: z.object(eachCorner(() => within(RANGES.clicks).int().nullable())),
  notes: text(MAX_LENGTHS.notes),
});

export const notebookEventSchema = z.object({ id, ...eventDetailsSchema.shape, ...version });
export const runEntrySchema = z.object({
  id,
  notebookEventId: id,
  ...runDetailsSchema.shape,
  ...version,
});

export type EventDetails = z.infer<typeof eventDetailsSchema>;
export type RunDetails = z.infer<typeof runDetailsSchema>;
export type NotebookEvent = z.infer<typeof notebookEventSchema>;
export type RunEntry = z.infer<typeof runEntrySchema>;
export type NotebookRecord = NotebookEvent | RunEntry;

export interface NotebookRecords {
  events: NotebookEvent[];
  runs: RunEntry[];
}

/** One page of what changed since a cursor. */
export interface NotebookPage extends NotebookRecords {
  cursor: string;
  /** Ask again with the new cursor. */
  more: boolean;
  /** This page starts a full copy: whatever it and the pages after it leave out is gone. */
  full: boolean;
  /** The full copy is of a restored backup: what it leaves out was lost, so send that again. */
  restored: boolean;
}

export function isRunEntry(record: NotebookRecord): record is RunEntry {
  return 'notebookEventId' in record;
}

export function isNotebookEvent(record: NotebookRecord): record is NotebookEvent {
  return !isRunEntry(record);
}

export function byKind(records: readonly NotebookRecord[]): NotebookRecords {
  return { events: records.filter(isNotebookEvent), runs: records.filter(isRunEntry) };
}

function asRun({ rawTime, cones, dnf }: RunDetails): Run {
  return { course: 1, rawMs: toMs(rawTime), cones, status: dnf ? 'dnf' : 'timed' };
}

/** Null for a DNF, and for a run whose time is not filled in. */
export function penalisedMsOf(entry: RunDetails): number | null {
  const run = asRun(entry);
  return isTimed(run) ? penalisedMs(run.rawMs, run.cones) : null;
}

/** The lowest time with cones, the first of equals, and never a DNF. */
export function bestEntry<T extends RunDetails>(entries: readonly T[]): T | undefined {
  const runs = entries.map(asRun);
  const [best] = bestRuns(runs);
  return best && entries[runs.indexOf(best)];
}

/**
 * The next run starts from the setup of the one before. What was measured on that run (its time,
 * hot pressures and temperatures) is not carried, since a stale reading would pass for a new one.
 */
export function nextRun(previous: RunDetails | undefined): RunDetails {
  const unset = eachCorner(() => null);
  return {
    runNumber: Math.min((previous?.runNumber ?? 0) + 1, RANGES.runNumber.max),
    rawTime: null,
    cones: 0,
    dnf: false,
    pressuresCold: previous?.pressuresCold ?? unset,
    pressuresHot: unset,
    trackTemp: null,
    ambientTemp: null,
    swayFront: previous?.swayFront ?? '',
    swayRear: previous?.swayRear ?? '',
    shocks: previous?.shocks ?? unset,
    notes: '',
  };
}
