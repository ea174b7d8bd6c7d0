import { sumOf } from '@autocross/rules/collections';
import { isTimed } from '@autocross/rules/run';
import { MIN_RAW_MS, formatTime, isConeCount, isRawTime } from '@autocross/rules/time';
import { LIMITS, refuseOver } from '../../sport/limits';
import type { ParsedClass, ParsedEntry, ParsedEvent, ParsedRun } from '../../sport/parsed-event';
import { printable, quoted } from '../../sport/printable';
import { UNCLASSED } from '../../sport/class-codes';
import { FileRefusal } from '../../sport/refusal';

type Warn = (problem: string) => void;

/** Timing software prints these where there is no time. */
const PLACEHOLDERS_MS = new Set([0, 999_000, 999_990, 999_999, 9_999_999]);

/** Holds any reader's event to the limits, so that whatever comes out can be stored and printed. */
export function holdToLimits(event: ParsedEvent): ParsedEvent {
  const filled = event.classes.filter(({ entries }) => entries.length > 0);
  if (filled.length === 0) throw new FileRefusal('The file has no entries.');
  refuseOver(LIMITS.classes, filled.length, 'classes');
  const entryCount = sumOf(filled, ({ entries }) => entries.length);
  refuseOver(LIMITS.entries, entryCount, 'entries');

  if (filled.every(({ entries }) => entries.every(({ name }) => !name))) {
    throw new FileRefusal("No entry in the file has a driver's name.");
  }

  refuseImpossibleRuns(filled);

  const warnings = [...event.warnings];
  const codes = new Set<string>();
  const classes = filled.map(parsed => checkClass(parsed, codes, warnings));
  return {
    ...event,
    name: optionalText(event.name),
    locationName: optionalText(event.locationName),
    region: optionalText(event.region),
    classes,
    warnings,
  };
}

/** A few are a timer's faults. Many are some other way of writing a time, or no times at all. */
function refuseImpossibleRuns(classes: readonly ParsedClass[]): void {
  const times = classes
    .flatMap(({ entries }) => entries.flatMap(({ runs }) => runs.filter(isTimed)))
    .flatMap(({ rawMs }) => (PLACEHOLDERS_MS.has(rawMs) ? [] : rawMs));
  const impossible = times.filter(ms => !isRawTime(ms));
  if (impossible.length < 5 || impossible.length < times.length * 0.15) return;
  throw new FileRefusal(
    `${impossible.length} of ${times.length} runs are not possible, such as ${formatTime(impossible[0]!)} seconds. ` +
      'Write each run as 50.123 or 1:02.345, with its cones after it as in 50.123+1.',
  );
}

function checkClass(parsed: ParsedClass, codes: Set<string>, warnings: string[]): ParsedClass {
  const printed = printable(parsed.code.toUpperCase(), LIMITS.codeLength) || UNCLASSED;
  let code = printed;
  for (let copy = 2; codes.has(code); copy++) code = `${printed}-${copy}`;
  codes.add(code);
  if (code !== printed) warnings.push(`Two classes are coded ${printed}. The later is ${code}.`);

  refuseOver(LIMITS.classSize, parsed.entries.length, `entries in class ${code}`);
  const entries = parsed.entries.map(entry =>
    checkEntry(entry, code, problem => warnings.push(`Class ${code}, ${entry.name}: ${problem}`)),
  );
  return { ...parsed, code, name: optionalText(parsed.name), entries };
}

function checkEntry(entry: ParsedEntry, code: string, warn: Warn): ParsedEntry {
  const name = printable(entry.name, LIMITS.textLength + 1);
  refuseOver(LIMITS.textLength, name.length, `characters in a name in class ${code}`);
  refuseOver(LIMITS.runs, entry.runs.length, `runs for ${quoted(name)} in class ${code}`);
  const { position, index } = entry;
  const placed = position !== null && Number.isInteger(position) && position >= 1;
  return {
    name,
    town: optionalText(entry.town),
    memberNumber: optionalText(entry.memberNumber),
    region: optionalText(entry.region),
    car: printable(entry.car),
    number: printable(entry.number),
    carClass: optionalText(entry.carClass, LIMITS.codeLength),
    position: placed && position <= LIMITS.entries ? position : null,
    ...(entry.unplaced && { unplaced: true }),
    trophy: entry.trophy,
    status: entry.status,
    timeMs: checkTotal(entry.timeMs, MIN_RAW_MS, warn),
    paxMs: checkTotal(entry.paxMs, MIN_RAW_MS / 2, warn),
    // Clubs multiply indexes for tyres and novices, so a printed one may fall below the table's.
    // One far above it keeps a class out of the PAX ranking, and explains its printed PAX times.
    index: index !== null && index > 0.5 && (index < 1.5 || entry.paxMs !== null) ? index : null,
    runs: entry.runs.map(run => checkRun(run, warn)),
    ...(entry.oddMark && { oddMark: entry.oddMark }),
  };
}

function checkTotal(ms: number | null, leastMs: number, warn: Warn): number | null {
  if (ms === null || PLACEHOLDERS_MS.has(ms)) return null;
  if (ms >= leastMs && ms <= LIMITS.totalMs) return Math.round(ms);
  warn(`a total of ${formatTime(ms)} is not possible, and is left out.`);
  return null;
}

function checkRun(run: ParsedRun, warn: Warn): ParsedRun {
  const { rawMs, cones } = run;
  const timeFits = rawMs === null || isRawTime(rawMs);
  if (timeFits && isConeCount(cones)) return run;
  if (run.status === 'timed' && rawMs !== null && !PLACEHOLDERS_MS.has(rawMs)) {
    warn(`a run of ${formatTime(rawMs)} with ${cones} cones is not possible, and does not count.`);
  }
  return {
    ...run,
    rawMs: timeFits ? rawMs : null,
    cones: isConeCount(cones) ? cones : 0,
    status: run.status === 'timed' ? 'dnf' : run.status,
  };
}

function optionalText(text: string | null, maxLength?: number): string | null {
  return text === null ? null : printable(text, maxLength) || null;
}
