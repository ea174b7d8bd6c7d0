import { sumOf } from '@autocross/rules/collections';
import { isNationalLevel, seasonOf } from '@autocross/rules/event';
import { z } from 'zod';
import type { Archive } from '../archive/archive';
import { timeSlicer } from '../give-way';
import type { ArchivedEvent } from '../sport/event';
import { PAIRINGS, type PaxPairs, paxPairsAt, TENTHS } from './pax-pairs';

const SEASONS_TESTED = 5;
/** More would keep a reader waiting for seconds, and move no figure. */
const MOST_CLUB_EVENTS = 1000;

const share = z.number().describe('From 0 to 1.');

export const backtestSchema = z.object({
  since: z.int().nullable().describe('The first season tested.'),
  until: z.int().nullable().describe('The last.'),
  pairs: z.int().describe('Pairs of finishers in one class.'),
  correct: z.int().describe('Those in which the higher rated finished ahead.'),
  accuracy: z.number().nullable(),
  onPax: z
    .array(z.object({ pairing: z.enum(PAIRINGS), pairs: z.int(), rating: share, pace: share }))
    .describe('How often each measure foretold who would be ahead on PAX time.'),
  calibration: z
    .array(z.object({ tenth: z.int(), pairs: z.int(), foretold: share, happened: share }))
    .describe('How often the favourite was ahead, by their chance. Tenth 7 is 70% up to 80%.'),
});

export type Backtest = z.infer<typeof backtestSchema>;

export interface Seasons {
  from?: number;
  to?: number;
}

/** How well rating and pace foretold each event from earlier ones, by default in the last five seasons. */
export async function backtest(archive: Archive, { from, to }: Seasons = {}): Promise<Backtest> {
  const seasonAt = ({ date }: ArchivedEvent): number => seasonOf(date);
  const held = archive.events.filter(
    event => event.rated && event.status === 'final' && seasonAt(event) <= (to ?? Infinity),
  );
  const until = held.length > 0 ? seasonAt(held.at(-1)!) : null;
  const first = from ?? (until ?? 0) - SEASONS_TESTED + 1;
  const tested = held.filter(event => seasonAt(event) >= first);

  const counts: PaxPairs[] = [];
  const giveWayIfDue = timeSlicer();
  for (const event of from ? tested : sampleOf(tested)) {
    const paces = archive.paces.at(event);
    if (paces) counts.push(paxPairsAt(archive, paces));
    await giveWayIfDue();
  }
  const inClass = tested.map(archive.predictionsAt);
  const pairs = sumOf(inClass, event => event.pairs);
  const correct = sumOf(inClass, event => event.correct);
  return {
    since: tested[0] ? seasonAt(tested[0]) : null,
    until: tested[0] ? until : null,
    pairs,
    correct,
    accuracy: pairs ? correct / pairs : null,
    onPax: onPax(counts),
    calibration: calibration(counts),
  };
}

/** Every national event, and club events at even steps. */
function sampleOf(events: readonly ArchivedEvent[]): ArchivedEvent[] {
  const atClubs = events.filter(({ level }) => !isNationalLevel(level));
  const step = Math.ceil(atClubs.length / MOST_CLUB_EVENTS);
  return [
    ...events.filter(({ level }) => isNationalLevel(level)),
    ...atClubs.filter((_, at) => at % step === 0),
  ];
}

function onPax(counts: readonly PaxPairs[]): Backtest['onPax'] {
  return PAIRINGS.flatMap((pairing, at) => {
    const total = (field: 'pairs' | 'rating' | 'pace'): number =>
      sumOf(counts, ({ pairings }) => pairings[at]![field]);
    const pairs = total('pairs');
    return pairs
      ? { pairing, pairs, rating: total('rating') / pairs, pace: total('pace') / pairs }
      : [];
  });
}

function calibration(counts: readonly PaxPairs[]): Backtest['calibration'] {
  return TENTHS.flatMap((tenth, at) => {
    const total = (field: 'pairs' | 'chances' | 'wins'): number =>
      sumOf(counts, ({ tenths }) => tenths[at]![field]);
    const pairs = total('pairs');
    return pairs
      ? { tenth, pairs, foretold: total('chances') / pairs, happened: total('wins') / pairs }
      : [];
  });
}
