import type { ResultStatus } from '@autocross/rules/event';
import { paxMs } from '@autocross/rules/pax';
import { bestRuns, isTimed, totalMs } from '@autocross/rules/run';
import { eventIndexes, indexedClassOf } from './event-indexes';
import type { ParsedClass, ParsedEntry } from '../sport/parsed-event';
import { placeClass, placeOverall } from './places';
import type { IndexLookup, ScoredClass, ScoredEvent, ScoredResult } from '../sport/scored-event';

/** What the file printed is official. This works out only what it left out. */
export function scoreEvent(classes: readonly ParsedClass[], indexOf: IndexLookup): ScoredEvent {
  const indexes = eventIndexes(classes, indexOf);
  const everyone = classes.flatMap(({ entries }) => entries);
  const marksTrophies = everyone.some(({ trophy }) => trophy !== null);
  const eventCourses = usualCourseCount(everyone);

  const scored = classes.map((parsed): ScoredClass => {
    const { entries, ...heading } = parsed;
    const courses = Math.max(eventCourses, timedCourseCount(entries));
    const timed = entries.map(entry => {
      const indexClass = indexedClassOf(entry, parsed);
      const index = entry.index ?? (indexClass === null ? null : indexes(indexClass));
      return timeEntry(entry, courses, index);
    });
    return { ...heading, results: placeClass(timed, parsed, marksTrophies) };
  });
  const leftOut = placeOverall(scored);
  return { classes: scored, warnings: [...scored.flatMap(classWarnings), ...leftOut] };
}

function timedCourseCount(entries: readonly ParsedEntry[]): number {
  return new Set(entries.flatMap(({ runs }) => runs.filter(isTimed).map(run => run.course))).size;
}

/** The courses that most entrants have a time on, so that a class of one cannot skip a course. */
function usualCourseCount(entries: readonly ParsedEntry[]): number {
  const counts = entries.map(({ runs }) => bestRuns(runs).length).filter(count => count > 0);
  return counts.sort((a, b) => a - b)[counts.length >> 1] ?? 1;
}

function timeEntry(printed: ParsedEntry, courses: number, index: number | null): ScoredResult {
  const hasTotal = printed.paxMs !== null || printed.status === 'finished';
  const ranEveryCourse = bestRuns(printed.runs).length >= courses;
  const fromRuns = hasTotal || ranEveryCourse ? totalMs(printed.runs) : null;
  // Any other index has been rounded, so it cannot be taken out of an indexed total again.
  const time = printed.timeMs ?? fromRuns ?? (index === 1 ? printed.paxMs : null);
  const pax = printed.paxMs ?? (time === null || index === null ? null : paxMs(time, index));
  const status = statusOf(printed, time !== null || pax !== null);
  return {
    printed,
    status,
    position: status === 'dsq' ? null : printed.position,
    trophy: false,
    timeMs: status === 'finished' ? time : null,
    paxMs: status === 'finished' ? pax : null,
    overallPosition: null,
  };
}

function statusOf({ status, runs }: ParsedEntry, hasTime: boolean): ResultStatus {
  if (status !== null && status !== 'finished') return status;
  if (hasTime) return 'finished';
  return status === 'finished' || runs.some(run => run.status !== 'dns') ? 'dnf' : 'dns';
}

function classWarnings({ code, counted, indexed, results }: ScoredClass): string[] {
  return results.flatMap(({ printed, status, position }) => {
    const who = `Class ${code}, ${printed.name}`;
    if (counted && indexed && status === 'finished' && position === null && !printed.unplaced) {
      return `${who}: the car's class has no index, so the entry has no place in the group.`;
    }
    return [];
  });
}
