import { hasTimes, type ParsedClass, type ParsedEntry } from '../../sport/parsed-event';

/** Takes out each row that its class prints again, and returns a warning for each such class. */
export function dropDoubledRows(classes: readonly ParsedClass[]): string[] {
  return classes.flatMap(parsed => {
    const kept = new Map<unknown, ParsedEntry>();
    const doubled = parsed.entries.filter((entry, at) => {
      const key = entry.name ? rowKey(entry) : entry;
      const isCopy = kept.has(key) || isRounded(entry, parsed.entries[at - 1]);
      return isCopy || !kept.set(key, entry);
    });
    if (doubled.length === 0) return [];
    parsed.entries = [...kept.values()];
    closeUpPlaces(parsed.entries, doubled);
    const names = doubled.map(({ name }) => name).join(', ');
    return `Class ${parsed.code}: a row that is printed twice is entered once, for ${names}.`;
  });
}

/** A copy of the row above may have its total rounded the other way. */
function isRounded({ name, position, timeMs }: ParsedEntry, above?: ParsedEntry): boolean {
  if (!name || !position || !timeMs || name !== above?.name) return false;
  return position === above.position && Math.abs(timeMs - (above.timeMs ?? 0)) <= 1;
}

function rowKey(entry: ParsedEntry): string {
  const { name, number, timeMs, paxMs, runs } = entry;
  // With no times, only these tell a doubled row from a namesake.
  const rest = hasTimes(entry) ? runs.map(run => run.rawMs) : [entry.car, entry.memberNumber];
  return [name.toLowerCase(), number, timeMs, paxMs, rest].join('\n');
}

/** A copy that was counted when places were given out has pushed everyone behind it down. */
function closeUpPlaces(entries: readonly ParsedEntry[], doubled: readonly ParsedEntry[]): void {
  const placed = entries.filter(({ position }) => position !== null);
  const copies = doubled.flatMap(({ position }) => position ?? []);
  const closed = placed.map(({ position }) => {
    const pushed = copies.filter(place => place < position!).length;
    const ahead = placed.filter(other => other.position! < position!).length;
    return Math.min(position!, Math.max(position! - pushed, ahead + 1));
  });
  placed.forEach((entry, at) => (entry.position = closed[at]!));
}
