import type { Archive, Entry } from '../../archive/archive';
import type { ArchivedEvent } from '../../sport/event';

/** The share of the rest of the event's field behind on PAX time: 1 for first, 0 for last. */
export function paxPercentile({ overallPosition, event }: Entry): number | null {
  if (overallPosition === null || event.overallFieldSize < 2) return null;
  return (event.overallFieldSize - overallPosition) / (event.overallFieldSize - 1);
}

/** 41.400 against a top PAX time of 40.800 is 0.0147. */
export function offTopPax(archive: Archive, entry: Entry): number | null {
  if (entry.paxMs === null || paxPercentile(entry) === null) return null;
  const topMs = topPaxMs(archive, entry.event);
  return topMs === null ? null : (entry.paxMs - topMs) / topMs;
}

// An event's object is replaced when its results change, so this cannot go stale.
const topPaxByEvent = new WeakMap<ArchivedEvent, number | null>();

function topPaxMs(archive: Archive, event: ArchivedEvent): number | null {
  let topMs = topPaxByEvent.get(event);
  if (topMs === undefined) {
    topMs = overallWinner(archive, event)?.paxMs ?? null;
    topPaxByEvent.set(event, topMs);
  }
  return topMs;
}

function overallWinner(archive: Archive, event: ArchivedEvent): Entry | undefined {
  const isFirst = (entry: Entry): boolean => entry.overallPosition === 1;
  // Nearly always a class winner, which saves reading the whole event.
  return (
    event.classes
      .filter(eventClass => eventClass.end > eventClass.start)
      .map(eventClass => archive.entry(event, eventClass.start))
      .find(isFirst) ??
    event.classes.flatMap(eventClass => archive.entriesIn(event, eventClass)).find(isFirst)
  );
}
