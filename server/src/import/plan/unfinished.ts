import { hasTimes, type ParsedEvent } from '../../sport/parsed-event';
import { entrantKey, entriesOf } from './overlap';
import { hasRuns } from './versions';

/** No-shows and broken cars leave fewer than this short of runs. */
const MANY = 0.3;

/**
 * What suggests that a file which is taken for final was saved during the event, or null. Clubs
 * keep spare run columns and some drivers leave early, so those count only while it is `awaited`.
 */
export function signOfUnfinished(parsed: ParsedEvent, awaited: boolean): string | null {
  const { status, saysFinal, blankRunColumns, classes } = parsed;
  if (status !== 'final' || saysFinal || !hasRuns(classes)) return null;
  const entries = entriesOf(classes.filter(({ counted }) => counted));
  const started = new Set(entries.filter(hasTimes).map(entrantKey));
  const counts = entries
    // A DNS or a bare total is the last word on an entry, and some files list a driver again, blank.
    .filter(entry => entry.runs.length || !(entry.status || started.has(entrantKey(entry))))
    .map(({ runs }) => runs.length)
    .sort((a, b) => b - a);
  const full = Math.max(1, counts[Math.floor(counts.length / 5)] ?? 0);
  const short = counts.filter(count => count <= full * (awaited ? 0.8 : 0.5)).length;
  if (short > 0 && short >= counts.length * MANY) {
    return `${short} of its ${counts.length} drivers have runs still to take`;
  }
  return awaited && blankRunColumns ? 'Nobody has taken its last run' : null;
}
