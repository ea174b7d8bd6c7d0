import { SCORINGS } from '@autocross/rules/counting-runs';
import { isIndex, paxMs } from '@autocross/rules/pax';
import { bestRuns, type Run, sumMs } from '@autocross/rules/run';
import { likenessOf } from '../identity/likeness';
import { parseName } from '../identity/name';
import { namesNobody } from '../sport/driver';
import type { ParsedEntry } from '../sport/parsed-event';
import type { ResultChange, RunChange } from '../sport/result-edit';

/** The index that the file used for the entry, which may hold a group's own factor. */
function printedIndex({ index, timeMs, paxMs: pax, runs }: ParsedEntry): number | null {
  const time = timeMs ?? sumMs(bestRuns(runs));
  if (!pax || !time) return index;
  const rounded = [3, 4, 5, 6].map(decimals => Number((pax / time).toFixed(decimals)));
  return [index ?? 0, ...rounded].find(each => isIndex(each) && paxMs(time, each) === pax) ?? index;
}

function changedRuns(printed: readonly Run[], changes: readonly RunChange[]): Run[] {
  const runs = [...printed];
  for (const { run: place, ...change } of changes) {
    // A later file may lack the run. An edit can then restore it only if it gives the whole run.
    if (place > runs.length && change.rawMs === undefined && !change.status) continue;
    const at = Math.min(place - 1, runs.length);
    const run = runs[at] ?? {
      course: runs.at(-1)?.course ?? 1,
      rawMs: null,
      cones: 0,
      status: 'dns',
    };
    const status = change.rawMs !== undefined && run.rawMs === null ? 'timed' : run.status;
    runs[at] = { ...run, status, ...change };
  }
  return runs;
}

/** A club's own way of making a total is kept. The usual way is left to the scoring. */
function totalOf(runs: readonly Run[], printed: ParsedEntry): number | null {
  const scoring = SCORINGS.find(pick => sumMs(pick(printed.runs)) === printed.timeMs);
  return scoring && scoring !== bestRuns ? sumMs(scoring(runs)) || null : null;
}

function retimed(entry: ParsedEntry, change: ResultChange): Partial<ParsedEntry> {
  if (!change.runs && !change.timeMs) return {};
  const runs = changedRuns(entry.runs, change.runs ?? []);
  return {
    runs,
    timeMs: change.timeMs ?? totalOf(runs, entry),
    paxMs: null,
    index: printedIndex(entry),
    status: entry.status === 'dsq' ? 'dsq' : null,
  };
}

/** The town and member number go with the name, unless it is only spelled better. */
function renamed(entry: ParsedEntry, name: string): Partial<ParsedEntry> {
  const [was, is] = [parseName(entry.name), parseName(name)];
  const isSamePerson =
    namesNobody(entry.name) || was.key === is.key || likenessOf(was, is) !== null;
  return isSamePerson ? { name } : { name, town: null, region: null, memberNumber: null };
}

/** What an edit makes of an entry, but for its class. */
export function changeEntry<Entry extends ParsedEntry>(entry: Entry, change: ResultChange): Entry {
  const { name, car = entry.car, number = entry.number, status } = change;
  return {
    ...entry,
    car,
    number,
    ...(name && renamed(entry, name)),
    ...retimed(entry, change),
    ...(status && { status }),
  };
}

/** For a car that is now in another class. Where only its PAX time was printed, that has to stay. */
export function withoutIndex<Entry extends ParsedEntry>(entry: Entry): Entry {
  const { index, paxMs: pax } = entry;
  const timeMs =
    entry.timeMs ?? (pax && index && !entry.runs.length ? Math.round(pax / index) : null);
  return { ...entry, timeMs, index: null, paxMs: timeMs || entry.runs.length ? null : pax };
}
